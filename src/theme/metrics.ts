export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, button: 16, card: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  button: 56,
  startButton: 144,
  attackAction: 72,
  attackChip: 84,
  endButton: 128,
  singleColumnMaxWidth: 620,
  twoColumnMaxWidth: 1080,
} as const;
