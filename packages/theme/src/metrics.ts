export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, control: 16, card: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  /** The window width from which the sidebar layout applies. */
  wideBreakpoint: 900,
  sidebarWidth: 240,
  listPaneWidth: 460,
  dialogWidth: 560,
  contentWidth: 1040,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(15, 23, 42, 0.04)',
  raised: '0 1px 3px rgba(15, 23, 42, 0.12)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.12)',
} as const;
