import { darkPalette, sizes } from '@locumfolio/theme';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Dimensions, Platform } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useIsWide, usePalette } from '../ui';
import { ConfirmationHost } from '../ui/overlays/ConfirmationHost';
import { OverlayProvider } from '../ui/overlays/OverlayProvider';
import { ToastHost } from '../ui/overlays/ToastHost';
import type { RootParams } from './routes';
import { ScreenLayer } from './ScreenLayer';

export const RootStack = createNativeStackNavigator<RootParams>();

/** Android's threshold for a large screen, which rotates even though the manifest asks for portrait. */
const MIN_TABLET_SIDE = 600;

const DOCUMENT_TITLE = { formatter: () => 'Locumfolio' };

/** True on a device whose window can cross the wide breakpoint, by rotation or in split view. */
function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE && Math.max(width, height) >= sizes.wideBreakpoint;
}

/**
 * Forms are ordinary cards that slide up, and dialogs are contained modals. A native modal would cover
 * the sheets and toasts, which are drawn in the root view.
 */
export function useStackedScreenOptions(): (isForm?: boolean) => NativeStackNavigationOptions {
  const isWide = useIsWide();
  return isForm => {
    // Browsers keep the covered screen laid out: under `display: none`, a list would lose its rows and its offset.
    // Tablets use one presentation at every width, because iOS cannot change it for a screen that is already open.
    if (isWide || isTablet() || Platform.OS === 'web')
      return { presentation: 'containedTransparentModal', animation: 'fade' };
    return isForm ? { animation: 'slide_from_bottom' } : {};
  };
}

interface Props {
  linking: LinkingOptions<RootParams>;
  /** `RootStack.Screen` elements. */
  children: ReactNode;
  /** Renders inside the navigation container, beside the stack. */
  header?: ReactNode;
}

export function NavigationRoot({ linking, header, children }: Props) {
  const services = useServices();
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === darkPalette,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [palette],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => services.hideSplashScreen()}
    >
      <OverlayProvider>
        {header}
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children: screen, navigation }) => (
            <ScreenLayer isDismissible={navigation.getState().index > 0}>{screen}</ScreenLayer>
          )}
        >
          {children}
        </RootStack.Navigator>
        <ConfirmationHost />
      </OverlayProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
