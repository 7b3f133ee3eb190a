import { Page } from '../../ui';

export function NewInvoiceScreen() {
  return <Page title="NewInvoice">{null}</Page>;
}
