export {
  useAccount,
  useAccountData,
  useAccountState,
  useGetAccountData,
  useIsFlagged,
  useRecords,
  useSignOut,
  useToday,
} from './hooks';
export { useDispatch } from './useDispatch';
