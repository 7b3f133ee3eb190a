import { formatDate, reopenFormB, setFormBPaidDate, type FormB } from '@locumfolio/domain';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useIsFlagged } from '../../store';
import { Button, FieldRow, MenuButton, Notice, RowGroup, Text, useFeedback } from '../../ui';
import { FormBPage } from './FormBPage';
import { FormBPaymentSheet } from './FormBPaymentSheet';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <FieldRow label={label}>
      <Text selectable variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </FieldRow>
  );
}

export function SubmittedFormB({ formB }: { formB: FormB }) {
  const { month, submittedDate, paidDate } = formB;
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const isFlagged = useIsFlagged(month);
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);

  async function reopenForm() {
    const isConfirmed = await requestConfirmation({
      title: 'Reopen this form?',
      message:
        'It will be worked out again from your invoices and current tier. Its reference, additional contributions and dates are cleared.',
      confirmLabel: 'Reopen',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(reopenFormB, { month });
  }

  return (
    <FormBPage
      formB={formB}
      menu={
        <MenuButton
          title="Form B"
          items={[
            paidDate !== null && {
              label: 'Mark as not paid',
              icon: Undo2,
              onPress: () => dispatch(setFormBPaidDate, { month, paidDate: null }),
            },
            {
              label: 'Reopen form',
              description: 'If you haven’t submitted it after all',
              icon: Undo2,
              isDestructive: true,
              onPress: reopenForm,
            },
          ]}
        />
      }
      nextStep={!paidDate && <Button label="Mark paid" icon={Check} onPress={() => setIsPaymentSheetOpen(true)} />}
    >
      {isFlagged && (
        <Notice
          tone="warning"
          title="Not synced"
          message="This form is saved on this device only. See Sync in Settings."
        />
      )}
      <RowGroup>
        <DetailRow label="Reference" value={formB.paymentReference} />
        <DetailRow label="Due" value={formatDate(formB.dueDate)} />
        {submittedDate && <DetailRow label="Submitted" value={formatDate(submittedDate)} />}
        {paidDate && <DetailRow label="Paid" value={formatDate(paidDate)} />}
      </RowGroup>
      {isPaymentSheetOpen && <FormBPaymentSheet formB={formB} onClose={() => setIsPaymentSheetOpen(false)} />}
    </FormBPage>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
