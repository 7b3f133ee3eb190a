import { listMissingInvoiceDetails, type MissingInvoiceDetail, type Practice } from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import Hospital from 'lucide-react-native/icons/hospital';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useAppNavigation } from '../../../navigation';
import { useRecords } from '../../../store';
import { IconTile, ListRow, Notice, RowGroup } from '../../../ui';

const FORM_ICONS = { profile: UserRound, bank: Wallet, practice: Hospital };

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
      profile: { title: 'Add your details', onPress: () => navigation.navigate('ProfileEditor') },
      bank: { title: 'Add bank details', onPress: () => navigation.navigate('BankDetails') },
      practice: { title: `Add ${label}`, onPress: () => navigation.navigate('PracticeEditor', { practiceId }) },
    }[form];
  }

  return (
    <>
      <Notice
        tone="warning"
        title="Some details are missing"
        message="An invoice has to show them. Add each one below, then carry on here."
      />
      <RowGroup>
        {uniqBy(details, detail => detail.practiceId ?? detail.form).map(detail => (
          <ListRow
            key={detail.practiceId ?? detail.form}
            leading={<IconTile icon={FORM_ICONS[detail.form]} tone="warning" />}
            {...createLink(detail)}
          />
        ))}
      </RowGroup>
    </>
  );
}
