import {
  describeMissingInvoiceDetails,
  listMissingInvoiceDetails,
  type MissingInvoiceDetail,
  type Practice,
} from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import { useAppNavigation } from '../../../navigation';
import { useRecords } from '../../../store';
import { Button, Notice } from '../../../ui';

/** Names what invoices to `practices` still need. Its forms open above the current screen, which keeps its state. */
export function MissingDetailsNotice({ practices }: { practices: readonly Practice[] }) {
  const navigation = useAppNavigation();
  const details = listMissingInvoiceDetails(
    useRecords(data => data.profile),
    practices,
  );
  if (details.length === 0) return null;

  function createLink({ form, label, practiceId }: MissingInvoiceDetail) {
    return {
      profile: { label: 'Add your details', onPress: () => navigation.navigate('ProfileEditor') },
      bank: { label: 'Add bank details', onPress: () => navigation.navigate('BankDetails') },
      practice: { label: `Add ${label}`, onPress: () => navigation.navigate('PracticeEditor', { practiceId }) },
    }[form];
  }

  return (
    <Notice tone="warning" title="Some details are missing" message={describeMissingInvoiceDetails(details)}>
      {uniqBy(details, detail => detail.practiceId ?? detail.form).map(detail => (
        <Button key={detail.practiceId ?? detail.form} size="small" {...createLink(detail)} />
      ))}
    </Notice>
  );
}
