import { cancellationFormSchema, formatPenceAsDecimal, type Shift, type ShiftCorrection } from '@locumfolio/domain';
import { Button, FormTextField, Sheet, useSchemaForm } from '../../../ui';

interface Props {
  shift: Shift;
  onCorrect: (correction: ShiftCorrection) => void;
  onClose: () => void;
}

export function FeeCorrectionSheet({ shift, onCorrect, onClose }: Props) {
  const form = useSchemaForm(cancellationFormSchema, { feePence: formatPenceAsDecimal(shift.cancellationFeePence) });
  const handleDone = form.handleSubmit(({ feePence }) => onCorrect({ shiftId: shift.id, feePence }));
  return (
    <Sheet title="Correct the cancellation fee" onClose={onClose}>
      <FormTextField form={form} name="feePence" label="Fee" prefix="£" inputMode="decimal" />
      <Button label="Use this fee" onPress={handleDone} />
    </Sheet>
  );
}
