export type { ScreenProps, TabParams } from './routes';
export { useAppNavigation, useRecordNavigation } from './useAppNavigation';
export { useDiscardGuard } from './useDiscardGuard';
