import { Page } from '../../ui';

export function StatementImportScreen() {
  return <Page title="StatementImport">{null}</Page>;
}
