import { Page } from '../../ui';

export function PracticeDetailScreen() {
  return <Page title="PracticeDetail">{null}</Page>;
}
