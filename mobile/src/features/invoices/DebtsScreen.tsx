import { Page } from '../../ui';

export function DebtsScreen() {
  return <Page title="Debts">{null}</Page>;
}
