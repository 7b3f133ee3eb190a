import { Page } from '../../ui';

export function ProfileEditorScreen() {
  return <Page title="ProfileEditor">{null}</Page>;
}
