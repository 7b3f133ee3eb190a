import { darkPalette, lightPalette, sizes, type Palette } from '@locumfolio/theme';
import { mapValues } from 'es-toolkit';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const PaletteContext = createContext(lightPalette);
const IsWideContext = createContext(false);
const IsLargeTextContext = createContext(false);

/** The window width, divided by the font scale, below which a row has no room for a value beside its label. */
const MIN_WIDTH_FOR_ROW_VALUE = 280;

/** Subscribes once to the colour scheme and window size, so that list rows need no subscriptions of their own. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const { width, fontScale } = useWindowDimensions();
  return (
    <PaletteContext value={palette}>
      <IsWideContext value={width >= sizes.wideBreakpoint}>
        <IsLargeTextContext value={width / fontScale < MIN_WIDTH_FOR_ROW_VALUE}>{children}</IsLargeTextContext>
      </IsWideContext>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useIsWide(): boolean {
  return use(IsWideContext);
}

/** True at text sizes so large that a row's value must go below its label. */
export function useIsLargeText(): boolean {
  return use(IsLargeTextContext);
}

/** True when the window is narrow for its text size, so side-by-side content should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** Returns a hook that gives the style sheet for the current palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? darkStyles : lightStyles;
  };
}

export type ColorName = Exclude<keyof Palette, 'tones' | 'practices'> | 'success' | 'warning' | 'info';

function getNamedColors({ tones, practices, ...colors }: Palette): Record<ColorName, string> {
  return {
    ...colors,
    success: tones.success.foreground,
    warning: tones.warning.foreground,
    info: tones.info.foreground,
  };
}

const useColorStyles = createStyles(palette => mapValues(getNamedColors(palette), color => ({ color })));

/** react-native-web resolves a style sheet's entry once, but an inline style on every render. */
export function useColorStyle(name: ColorName): { color: string } {
  return useColorStyles()[name];
}

export function useColor(name: ColorName): string {
  return useColorStyle(name).color;
}

export function getPracticeColors(palette: Palette, colorIndex: number) {
  return palette.practices[colorIndex] ?? { ...palette.tones.neutral, marker: palette.borderStrong };
}
