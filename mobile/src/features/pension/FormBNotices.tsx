import {
  EARLIER_YEAR_WORK_NOTE,
  getAmountToPayPence,
  hasEarlierYearWork,
  listLateRows,
  type FormB,
} from '@locumfolio/domain';
import { uniq } from 'es-toolkit';
import { useAppNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import { Button, Notice } from '../../ui';
import { PartPaidNotice } from './PartPaidNotice';

/** Everything to check before copying the form. */
export function FormBNotices({ formB }: { formB: FormB }) {
  const navigation = useAppNavigation();
  const membershipNumber = useRecords(data => data.profile.pensionMembershipNumber);
  const lateNumbers = listLateRows(formB, useToday()).map(row => row.invoiceNumber);
  const invoices = useRecords(data => data.invoices);
  const practices = useRecords(data => data.practices);
  const practicesWithoutCode = uniq(
    formB.rows
      .filter(row => row.practiceCode === '')
      .flatMap(row => practices.get(invoices.get(row.invoiceId)?.practiceId ?? '') ?? []),
  );
  const isOpen = formB.status === 'open';
  return (
    <>
      {lateNumbers.length > 0 && (
        <Notice
          tone="danger"
          title={`Past the 10-week limit: ${lateNumbers.join(', ')}`}
          message="Work more than 10 weeks old can’t be pensioned. If you haven’t submitted it yet, ask the scheme before you pay."
        />
      )}
      {isOpen && membershipNumber === '' && (
        <Notice tone="warning" message="Your membership number is missing from this form and its payment reference.">
          <Button
            label="Add membership number"
            size="small"
            variant="neutral"
            onPress={() => navigation.navigate('PensionSettings')}
          />
        </Notice>
      )}
      {isOpen && practicesWithoutCode.length > 0 && (
        <Notice tone="warning" message="Form B asks for each practice’s code. Its manager can give it to you.">
          {practicesWithoutCode.map(({ id, name }) => (
            <Button
              key={id}
              label={`Add code for ${name}`}
              size="small"
              variant="neutral"
              onPress={() => navigation.navigate('PracticeEditor', { practiceId: id })}
            />
          ))}
        </Notice>
      )}
      {formB.rows.some(row => row.isAdjustment) && (
        <Notice
          tone="info"
          title="This form has adjustments"
          message="An invoice changed after you submitted its month. Only the difference is shown here, so nothing is declared twice."
        />
      )}
      {getAmountToPayPence(formB) < 0 && (
        <Notice
          tone="warning"
          message="You have paid more than you owe. Ask the scheme how to claim the difference back."
        />
      )}
      {hasEarlierYearWork(formB) && <Notice tone="info" message={EARLIER_YEAR_WORK_NOTE} />}
      {isOpen && <PartPaidNotice />}
    </>
  );
}
