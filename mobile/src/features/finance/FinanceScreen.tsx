import { TabPage } from '../../ui';

export function FinanceScreen() {
  return <TabPage title="Finance">{null}</TabPage>;
}
