/** A text colour and the tinted background on which it keeps a contrast of at least 4.5. */
export interface ColorPair {
  foreground: string;
  container: string;
}

export type Tone = 'neutral' | 'primary' | 'success' | 'danger' | 'warning' | 'info';

export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** The selected segment of a segmented control. */
  surfaceRaised: string;
  text: string;
  textSecondary: string;
  border: string;
  borderField: string;
  /** Outlines of checkboxes and switches, which need a contrast of 3. */
  borderStrong: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  danger: string;
  onDanger: string;
  surfaceInverse: string;
  textInverse: string;
  textInverseSecondary: string;
  dangerInverse: string;
  /** Buttons and highlights on `surfaceInverse`. */
  accent: string;
  onAccent: string;
  overlayInverse: string;
  sidebar: string;
  sidebarSelected: string;
  chartEarned: string;
  chartSpent: string;
  paper: string;
  scrim: string;
  tones: Record<Tone, ColorPair>;
  /** Indexed by a practice's `colorIndex`. `marker` is for dots and bars, never for text. */
  practices: readonly (ColorPair & { marker: string })[];
}

const sharedColors = {
  textInverse: '#F4FAFA',
  textInverseSecondary: '#A9C6C9',
  dangerInverse: '#FCA5A5',
  accent: '#2DD4CE',
  onAccent: '#04201F',
  overlayInverse: 'rgba(255, 255, 255, 0.12)',
  sidebar: '#0B1F24',
  sidebarSelected: '#0C3638',
  chartEarned: '#04B6B1',
  chartSpent: '#F59E0B',
  paper: '#FFFFFF',
};

export const lightPalette: Palette = {
  ...sharedColors,
  background: '#F8F9FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F5',
  surfaceRaised: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#566579',
  border: '#E6ECF0',
  borderField: '#CFD8E0',
  borderStrong: '#8593A4',
  primary: '#0B7A75',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F6F5',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  surfaceInverse: '#0B1F24',
  scrim: 'rgba(7, 19, 22, 0.45)',
  tones: {
    neutral: { foreground: '#566579', container: '#EEF2F5' },
    primary: { foreground: '#0B7A75', container: '#E3F6F5' },
    success: { foreground: '#047857', container: '#D1FAE5' },
    danger: { foreground: '#B91C1C', container: '#FEE2E2' },
    warning: { foreground: '#92400E', container: '#FEF3C7' },
    info: { foreground: '#4338CA', container: '#E0E7FF' },
  },
  practices: [
    { foreground: '#0B7A75', container: '#E3F6F5', marker: '#04B6B1' },
    { foreground: '#92400E', container: '#FEF3C7', marker: '#F59E0B' },
    { foreground: '#4338CA', container: '#E0E7FF', marker: '#6366F1' },
    { foreground: '#BE185D', container: '#FCE7F3', marker: '#EC4899' },
    { foreground: '#0369A1', container: '#E0F2FE', marker: '#0EA5E9' },
    { foreground: '#3F6212', container: '#ECFCCB', marker: '#84CC16' },
    { foreground: '#7E22CE', container: '#F3E8FF', marker: '#A855F7' },
    { foreground: '#9A3412', container: '#FFEDD5', marker: '#EA580C' },
  ],
};

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#071316',
  surface: '#0E1C20',
  surfaceMuted: '#13262B',
  surfaceRaised: '#24403F',
  text: '#E8F2F2',
  textSecondary: '#94A8AE',
  border: '#1F3338',
  borderField: '#30484E',
  borderStrong: '#5C7379',
  primary: '#2DD4CE',
  onPrimary: '#04201F',
  primaryContainer: '#0F3335',
  danger: '#FCA5A5',
  onDanger: '#3B1618',
  surfaceInverse: '#0F3335',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { foreground: '#94A8AE', container: '#13262B' },
    primary: { foreground: '#2DD4CE', container: '#0F3335' },
    success: { foreground: '#6EE7B7', container: '#0C3328' },
    danger: { foreground: '#FCA5A5', container: '#3B1618' },
    warning: { foreground: '#FCD34D', container: '#38290C' },
    info: { foreground: '#A5B4FC', container: '#1E2350' },
  },
  practices: [
    { foreground: '#2DD4CE', container: '#0F3335', marker: '#04B6B1' },
    { foreground: '#FCD34D', container: '#38290C', marker: '#F59E0B' },
    { foreground: '#A5B4FC', container: '#1E2350', marker: '#818CF8' },
    { foreground: '#F9A8D4', container: '#3D1428', marker: '#EC4899' },
    { foreground: '#7DD3FC', container: '#0B2C40', marker: '#0EA5E9' },
    { foreground: '#BEF264', container: '#22300D', marker: '#84CC16' },
    { foreground: '#D8B4FE', container: '#2E1748', marker: '#A855F7' },
    { foreground: '#FDBA74', container: '#3D1D0B', marker: '#F97316' },
  ],
};
