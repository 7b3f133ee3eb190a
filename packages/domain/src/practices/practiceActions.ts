import { minBy, range } from 'es-toolkit';
import { acceptChanges, createRecordFields, rejectAction, type Action } from '../actions/action';
import type { AccountData } from '../records/accountData';
import { PRACTICE_COLOR_COUNT, type Practice } from '../records/practice';
import { listPracticeShifts } from '../shifts/indexes';
import type { PracticeDetails } from './practiceForm';

const PRACTICE_MISSING_MESSAGE = 'This practice has been deleted.';

interface PracticeInput extends PracticeDetails {
  /** The practice to edit. An id that is not in use becomes the new practice's id. */
  practiceId?: string;
}

/** Returns the colour that the fewest active practices have, so that calendar markers stay distinct. */
function chooseColorIndex(data: AccountData): number {
  const activePractices = [...data.practices.values()].filter(practice => !practice.archived);
  const countUses = (colorIndex: number) =>
    activePractices.filter(practice => practice.colorIndex === colorIndex).length;
  return minBy(range(PRACTICE_COLOR_COUNT), countUses) ?? 0;
}

export const savePractice: Action<PracticeInput, Practice> = (data, { practiceId, ...details }, context) => {
  const existingPractice = practiceId === undefined ? undefined : data.practices.get(practiceId);
  const practice = {
    ...(existingPractice ?? {
      ...createRecordFields(data, context, practiceId),
      archived: false,
      colorIndex: chooseColorIndex(data),
    }),
    ...details,
  };
  return acceptChanges({ practices: [practice] }, practice);
};

function createArchiveAction(archived: boolean): Action<{ practiceId: string }> {
  return (data, { practiceId }) => {
    const practice = data.practices.get(practiceId);
    return practice
      ? acceptChanges({ practices: [{ ...practice, archived }] })
      : rejectAction(PRACTICE_MISSING_MESSAGE);
  };
}

export const archivePractice = createArchiveAction(true);
export const restorePractice = createArchiveAction(false);

/** A void invoice counts as a use, because it stays listed after its shifts are deleted. */
export function isPracticeInUse(data: AccountData, practiceId: string): boolean {
  return (
    listPracticeShifts(data.shifts, practiceId).length > 0 ||
    [...data.invoices.values()].some(invoice => invoice.practiceId === practiceId)
  );
}

/** The value is the practice as it was, for `undoDeletePractice`. */
export const deletePractice: Action<{ practiceId: string }, Practice> = (data, { practiceId }) => {
  const practice = data.practices.get(practiceId);
  if (!practice) return rejectAction(PRACTICE_MISSING_MESSAGE);
  if (isPracticeInUse(data, practiceId)) {
    return rejectAction(`${practice.name} has shifts or invoices, so it can’t be deleted. Archive it instead.`);
  }
  return acceptChanges({ practices: [{ ...practice, deleted: true }] }, practice);
};

export const undoDeletePractice: Action<{ practice: Practice }> = (data, { practice }) => ({
  ...acceptChanges(data.practices.has(practice.id) ? {} : { practices: [practice] }),
  isRestoration: true,
});
