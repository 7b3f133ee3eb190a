export { useAccount, useAccountData, useAccountState, useIsFlagged, useRecords, useSignOut, useToday } from './hooks';
export { useDispatch } from './useDispatch';
