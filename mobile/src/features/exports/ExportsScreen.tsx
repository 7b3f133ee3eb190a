import { Page } from '../../ui';

export function ExportsScreen() {
  return <Page title="Exports">{null}</Page>;
}
