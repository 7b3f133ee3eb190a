import { Page } from '../../ui';

export function CalendarImportScreen() {
  return <Page title="CalendarImport">{null}</Page>;
}
