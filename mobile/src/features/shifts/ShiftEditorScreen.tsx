import { Page } from '../../ui';

export function ShiftEditorScreen() {
  return <Page title="ShiftEditor">{null}</Page>;
}
