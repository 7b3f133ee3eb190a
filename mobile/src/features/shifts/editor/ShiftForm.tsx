import {
  formatCount,
  formatDate,
  listShiftWarnings,
  saveShift,
  shiftFormSchema,
  type Shift,
  type ShiftFormValues,
  type ShiftInput,
  type ShiftWarning,
} from '@locumfolio/domain';
import { useDiscardGuard } from '../../../navigation';
import { useDispatch, useGetAccountData } from '../../../store';
import { FormTextField, Page, useFeedback } from '../../../ui';
import { ShiftMenu } from '../ShiftMenu';
import { ClockChangeQuestion } from './ClockChangeQuestion';
import { PayFields } from './PayFields';
import { PracticeField } from './PracticeField';
import { ScheduleFields } from './ScheduleFields';
import { ShiftFormFooter } from './ShiftFormFooter';
import { ShiftStatusNotice } from './ShiftStatusNotice';
import { useShiftForm } from './useShiftForm';

const MAX_LISTED_WARNINGS = 3;

function formatWarnings(warnings: readonly ShiftWarning[]): string {
  const lines = warnings.slice(0, MAX_LISTED_WARNINGS).map(warning => warning.message);
  const unlistedCount = warnings.length - lines.length;
  if (unlistedCount > 0) lines.push(`It overlaps ${formatCount(unlistedCount, 'other shift')} too.`);
  return lines.join('\n');
}

export function ShiftForm({ shift, defaultValues }: { shift?: Shift; defaultValues: ShiftFormValues }) {
  const getData = useGetAccountData();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const state = useShiftForm(defaultValues, shift);
  const { form, values } = state;
  const { isDirty } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);

  function acceptWarnings(warnings: readonly ShiftWarning[]): Promise<boolean> {
    return requestConfirmation({
      title: 'Check this shift',
      message: formatWarnings(warnings),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function saveFields(fields: Omit<ShiftInput, 'shiftId'>) {
    const input = { ...fields, shiftId: shift?.id };
    const warnings = listShiftWarnings(getData(), input);
    if (warnings.length > 0 && !(await acceptWarnings(warnings))) return;
    const result = await dispatch(saveShift, input, form);
    if (!result.ok) return;
    const savedCount = result.value.length;
    const date = formatDate(input.date, 'weekdayDayMonth');
    showToast({ message: savedCount > 1 ? `${savedCount} shifts saved` : `Shift saved for ${date}` });
    leaveScreen();
  }

  function handleSave(): Promise<void> {
    // `handleSubmit` renders every field again even when all are valid, so it runs only to show errors.
    const fields = shiftFormSchema.safeParse(form.getValues()).data;
    if (fields) return saveFields(fields);
    // The field at fault may have scrolled out of view.
    const showError = () => showToast({ message: 'Not saved yet. Check the details in red.', tone: 'neutral' });
    return form.handleSubmit(saveFields, showError)();
  }

  return (
    <Page
      title={shift ? 'Edit shift' : 'New shift'}
      leading="close"
      action={shift && <ShiftMenu shift={shift} hasUnsavedChanges={isDirty} onDone={() => leaveScreen()} />}
      footer={<ShiftFormFooter values={values} onSave={handleSave} />}
    >
      {shift && <ShiftStatusNotice shift={shift} />}
      <PracticeField {...state} />
      <ScheduleFields {...state} />
      <ClockChangeQuestion {...state} />
      <PayFields {...state} shiftId={shift?.id} />
      <FormTextField form={form} name="notes" label="Notes" placeholder="Room, contact, what to bring" multiline />
    </Page>
  );
}
