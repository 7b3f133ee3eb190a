import { Page } from '../../ui';

export function DraftShiftsScreen() {
  return <Page title="DraftShifts">{null}</Page>;
}
