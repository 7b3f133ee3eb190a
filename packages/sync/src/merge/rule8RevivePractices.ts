import type { MergeDraft } from './MergeDraft';

/** Rule 8: a practice deleted on one device and used on another comes back archived. */
export function revivePractices(draft: MergeDraft): void {
  const deletedPractices = draft.listAll('practices').filter(practice => practice.deleted);
  if (deletedPractices.length === 0) return;
  const isDeletedHere = draft.listUnsynced('practices').some(practice => practice.deleted);
  const referrers = (['shifts', 'invoices'] as const).flatMap(kind =>
    isDeletedHere ? draft.listAll(kind) : draft.listUnsynced(kind),
  );
  const usedPracticeIds = new Set(referrers.filter(record => !record.deleted).map(record => record.practiceId));
  for (const practice of deletedPractices) {
    if (!usedPracticeIds.has(practice.id)) continue;
    draft.set('practices', { ...practice, deleted: false, archived: true });
    draft.conflicts.push({ reason: 'practiceRevived', practiceId: practice.id });
  }
}
