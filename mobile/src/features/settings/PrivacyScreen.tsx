import { Page } from '../../ui';

export function PrivacyScreen() {
  return <Page title="Privacy">{null}</Page>;
}
