import { darkPalette, lightPalette, sizes, type Palette } from '@locumfolio/theme';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const PaletteContext = createContext(lightPalette);
const IsWideContext = createContext(false);

/** Subscribes once to the colour scheme and window size, so that list rows need no subscriptions of their own. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const isWide = useWindowDimensions().width >= sizes.wideBreakpoint;
  return (
    <PaletteContext value={palette}>
      <IsWideContext value={isWide}>{children}</IsWideContext>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useIsWide(): boolean {
  return use(IsWideContext);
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

export function useColor(name: ColorName): string {
  const palette = usePalette();
  return name === 'success' || name === 'warning' || name === 'info' ? palette.tones[name].foreground : palette[name];
}

export function getPracticeColors(palette: Palette, colorIndex: number) {
  return palette.practices[colorIndex] ?? { ...palette.tones.neutral, marker: palette.borderStrong };
}
