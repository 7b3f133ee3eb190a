import { Page } from '../../ui';

export function FormBScreen() {
  return <Page title="FormB">{null}</Page>;
}
