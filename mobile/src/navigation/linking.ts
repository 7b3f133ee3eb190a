import type { LinkingOptions } from '@react-navigation/native';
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
export function createSignedInLinking(notifications: NotificationService | null): LinkingOptions<RootParams> {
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
      return launchPath ? URL_SCHEME + launchPath : Linking.getInitialURL();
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
