import { TabPage } from '../../ui';

export function HomeScreen() {
  return <TabPage title="Home">{null}</TabPage>;
}
