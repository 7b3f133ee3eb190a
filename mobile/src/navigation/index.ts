export type { RootParams, ScreenProps, TabParams } from './routes';
export { useAppNavigation, useRecordNavigation } from './useAppNavigation';
export { useDiscardGuard } from './useDiscardGuard';
