import { TabPage } from '../../ui';

export function PracticesScreen() {
  return <TabPage title="Practices">{null}</TabPage>;
}
