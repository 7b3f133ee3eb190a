import { Page } from '../../ui';

export function BankDetailsScreen() {
  return <Page title="BankDetails">{null}</Page>;
}
