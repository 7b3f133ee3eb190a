import { Page } from '../../ui';

export function SyncScreen() {
  return <Page title="Sync">{null}</Page>;
}
