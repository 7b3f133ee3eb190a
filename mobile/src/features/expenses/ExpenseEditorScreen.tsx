import { Page } from '../../ui';

export function ExpenseEditorScreen() {
  return <Page title="ExpenseEditor">{null}</Page>;
}
