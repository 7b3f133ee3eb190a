import { Page } from '../../ui';

export function ChaseInvoiceScreen() {
  return <Page title="ChaseInvoice">{null}</Page>;
}
