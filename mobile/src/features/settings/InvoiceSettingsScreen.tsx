import { Page } from '../../ui';

export function InvoiceSettingsScreen() {
  return <Page title="InvoiceSettings">{null}</Page>;
}
