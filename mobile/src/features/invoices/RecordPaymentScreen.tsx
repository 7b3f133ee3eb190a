import { Page } from '../../ui';

export function RecordPaymentScreen() {
  return <Page title="RecordPayment">{null}</Page>;
}
