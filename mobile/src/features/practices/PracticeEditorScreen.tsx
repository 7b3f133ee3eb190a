import { Page } from '../../ui';

export function PracticeEditorScreen() {
  return <Page title="PracticeEditor">{null}</Page>;
}
