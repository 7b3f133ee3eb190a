import { Page } from '../../ui';

export function PaywallScreen() {
  return <Page title="Paywall">{null}</Page>;
}
