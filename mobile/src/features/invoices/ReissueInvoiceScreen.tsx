import { Page } from '../../ui';

export function ReissueInvoiceScreen() {
  return <Page title="ReissueInvoice">{null}</Page>;
}
