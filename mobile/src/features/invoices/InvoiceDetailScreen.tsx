import { Page } from '../../ui';

export function InvoiceDetailScreen() {
  return <Page title="InvoiceDetail">{null}</Page>;
}
