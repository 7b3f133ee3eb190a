import { Page } from '../../ui';

export function PensionSettingsScreen() {
  return <Page title="PensionSettings">{null}</Page>;
}
