import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../EmptyState';
import { Page } from './Page';

/** Stands in for a screen whose record does not exist. `recordName` is a capitalised noun, such as `Invoice`. */
export function NotFoundPage({ recordName }: { recordName: string }) {
  return (
    <Page title={recordName}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`${recordName} not found`}
        message="It may have been deleted, or it hasn’t synced to this device yet."
      />
    </Page>
  );
}
