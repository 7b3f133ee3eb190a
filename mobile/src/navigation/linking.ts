import { getActionFromState, StackActions, type LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { Linking } from 'react-native';
import type { NotificationService } from '../services/types';
import type { RootParams } from './routes';
import { STACK_SCREENS } from './screens';

const URL_SCHEME = 'locumfolio://';

export const SIGNED_OUT_LINKING: LinkingOptions<RootParams> = {
  prefixes: [URL_SCHEME],
  config: { initialRouteName: 'SignIn', screens: { SignIn: '', Privacy: STACK_SCREENS.Privacy.path } },
};

/** Opens screens from URLs, deep links and tapped notifications, always with the tabs beneath them. */
export function createSignedInLinking(
  notifications: NotificationService | null,
  claimLaunchUrl: () => Promise<string | null>,
): LinkingOptions<RootParams> {
  return {
    prefixes: [URL_SCHEME],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        ...mapValues(STACK_SCREENS, screen => screen.path),
        ProfileSetup: 'welcome',
        Tabs: {
          screens: { Home: '', Shifts: 'shifts', Practices: 'practices', Invoices: 'invoices', Finance: 'finance' },
        },
      },
    },
    async getInitialURL() {
      const launchPath = await notifications?.getLaunchPath();
      const launchUrl = await claimLaunchUrl();
      return launchPath ? URL_SCHEME + launchPath : launchUrl;
    },
    // The default action reuses a screen of the same name, which would discard an open form without asking.
    // @ts-expect-error -- The option's type omits stack actions, although the container dispatches any action.
    getActionFromState(state, config) {
      const action = getActionFromState(state, config);
      const opensStackScreen = action?.type === 'NAVIGATE' && action.payload.name in STACK_SCREENS;
      return opensStackScreen ? StackActions.push(action.payload.name, action.payload.params) : action;
    },
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const unsubscribeFromNotifications = notifications?.onOpen(path => openUrl(URL_SCHEME + path));
      return () => {
        linkSubscription.remove();
        unsubscribeFromNotifications?.();
      };
    },
  };
}
