import { attachKind } from '../syncedRecords';
import { findConcurrentEdit, hasSameEnteredValues, hasUserChanges } from './concurrentEdit';
import type { MergeDraft } from './MergeDraft';

/** Records each side's edit that the merged record lacks, for the kinds that merge as whole records. */
export function recordLostEdits(draft: MergeDraft): void {
  const revivedIds = new Set(
    draft.conflicts.flatMap(conflict => ('practiceId' in conflict ? conflict.practiceId : [])),
  );
  for (const kind of ['practices', 'shifts', 'expenses', 'pensionSubmissions'] as const) {
    for (const merged of draft.listUnsynced(kind)) {
      const edit = findConcurrentEdit(draft, kind, merged.id);
      if (!edit) continue;
      for (const version of [edit.local, edit.remote]) {
        const isLost = hasUserChanges(edit, version) && !hasSameEnteredValues(version, merged);
        const isExplainedByRule8 = version.deleted && revivedIds.has(version.id);
        if (isLost && !isExplainedByRule8) {
          draft.conflicts.push({ reason: 'editOverwritten', losing: attachKind(kind, version), fields: null });
        }
      }
    }
  }
}
