import { Page } from '../../ui';

export function SignInScreen() {
  return <Page title="SignIn">{null}</Page>;
}
