import { Page } from '../../ui';

export function PensionScreen() {
  return <Page title="Pension">{null}</Page>;
}
