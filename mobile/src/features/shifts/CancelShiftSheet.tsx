import {
  calculatePercentagePence,
  cancellationFormSchema,
  cancelShift,
  formatPence,
  formatPenceAsDecimal,
  type Shift,
} from '@locumfolio/domain';
import { useDispatch } from '../../store';
import { Button, Chip, ChipRow, FormTextField, Notice, Sheet, Text, useFeedback, useSchemaForm } from '../../ui';

const FEE_PRESETS = [
  { label: 'No fee', percent: 0 },
  { label: 'Half pay', percent: 50 },
  { label: 'Full pay', percent: 100 },
];

function formatFee(feePence: number): string {
  return feePence === 0 ? '' : formatPenceAsDecimal(feePence);
}

interface Props {
  shift: Shift;
  hasUnsavedChanges: boolean;
  onCancelled: () => void;
  onClose: () => void;
}

export function CancelShiftSheet({ shift, hasUnsavedChanges, onCancelled, onClose }: Props) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(cancellationFormSchema, { feePence: formatFee(shift.cancellationFeePence) });
  const typedFee = form.watch('feePence');

  const handleSave = form.handleSubmit(async ({ feePence }) => {
    const result = await dispatch(cancelShift, { shiftId: shift.id, feePence }, form);
    if (!result.ok) return;
    showToast({ message: feePence > 0 ? `Cancelled with a ${formatPence(feePence)} fee` : 'Cancelled with no fee' });
    onClose();
    onCancelled();
  });

  return (
    <Sheet title={shift.cancelled ? 'Cancellation fee' : 'Cancel this shift?'} onClose={onClose}>
      <Text color="textSecondary">
        {`Any fee replaces its ${formatPence(shift.payPence)} pay and can be invoiced. Mileage and extras aren’t charged.`}
      </Text>
      <ChipRow wrap>
        {FEE_PRESETS.map(({ label, percent }) => {
          const fee = formatFee(calculatePercentagePence(shift.payPence, percent));
          return (
            <Chip
              key={label}
              label={label}
              isSelected={fee === typedFee}
              onPress={() => form.setValue('feePence', fee, { shouldValidate: true })}
            />
          );
        })}
      </ChipRow>
      <FormTextField form={form} name="feePence" label="Fee" prefix="£" placeholder="0.00" inputMode="decimal" />
      {hasUnsavedChanges && <Notice tone="warning" message="Your unsaved changes to this shift won’t be kept." />}
      <Button label={shift.cancelled ? 'Save fee' : 'Mark as cancelled'} onPress={handleSave} />
    </Sheet>
  );
}
