import { convertShiftToFormValues, type Shift, type ShiftCorrection } from '@locumfolio/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useAccountData } from '../../../store';
import { Page, useFeedback } from '../../../ui';
import { ClockChangeQuestion } from '../../shifts/editor/ClockChangeQuestion';
import { PayFields } from '../../shifts/editor/PayFields';
import { ScheduleFields } from '../../shifts/editor/ScheduleFields';
import { ShiftFormFooter } from '../../shifts/editor/ShiftFormFooter';
import { useShiftForm } from '../../shifts/editor/useShiftForm';

interface Props {
  shift: Shift;
  onCorrect: (correction: ShiftCorrection) => void;
  onClose: () => void;
}

/** Collects new values for a shift. They are saved only with the reissued invoice. */
export function ShiftCorrectionPage({ shift, onCorrect, onClose }: Props) {
  const { requestConfirmation } = useFeedback();
  const state = useShiftForm(convertShiftToFormValues(useAccountData(), shift), shift);
  const { isDirty } = state.form.formState;

  async function confirmClose() {
    const confirmation = {
      title: 'Discard this correction?',
      message: 'The shift will stay as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (!isDirty || (await requestConfirmation(confirmation))) onClose();
  }

  usePreventRemove(true, () => void confirmClose());
  const handleDone = state.form.handleSubmit(fields => onCorrect({ ...fields, shiftId: shift.id }));

  return (
    <Page
      title="Correct shift"
      onBack={confirmClose}
      footer={<ShiftFormFooter values={state.values} saveLabel="Use these details" onSave={handleDone} />}
    >
      <ScheduleFields {...state} canRepeat={false} />
      <ClockChangeQuestion {...state} />
      <PayFields {...state} shiftId={shift.id} />
    </Page>
  );
}
