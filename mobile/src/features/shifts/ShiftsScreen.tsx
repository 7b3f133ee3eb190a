import { TabPage } from '../../ui';

export function ShiftsScreen() {
  return <TabPage title="Shifts">{null}</TabPage>;
}
