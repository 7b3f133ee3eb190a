export { inferColumnMapping } from './inferColumnMapping';
export { assertStatementSize } from './limits';
export { findUnreadableCause, parseStatement } from './parseStatement';
export { readStatementTable } from './readStatementTable';
export { createRowReader, listOutsideRows } from './rowReader';
export { applySavedMapping, getLayoutKey, reverseDirections } from './savedMappings';
export { isUnreadableReason, SKIP_REASON_LABELS } from './skipReasons';
export { StatementError } from './StatementError';
export type * from './types';
