import { Page } from '../../ui';

export function TaxScreen() {
  return <Page title="Tax">{null}</Page>;
}
