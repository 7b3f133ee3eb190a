import { Page } from '../../ui';

export function ProfileSetupScreen() {
  return <Page title="ProfileSetup">{null}</Page>;
}
