import { Page } from '../../ui';

export function DeleteAccountScreen() {
  return <Page title="DeleteAccount">{null}</Page>;
}
