import { Page } from '../../ui';

export function InvoiceAllScreen() {
  return <Page title="InvoiceAll">{null}</Page>;
}
