import { Page } from '../../ui';

export function NotificationSettingsScreen() {
  return <Page title="NotificationSettings">{null}</Page>;
}
