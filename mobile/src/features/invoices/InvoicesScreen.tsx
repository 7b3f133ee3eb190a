import { TabPage } from '../../ui';

export function InvoicesScreen() {
  return <TabPage title="Invoices">{null}</TabPage>;
}
