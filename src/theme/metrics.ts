export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, medium: 12, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 54 } as const;

export const MOTION_DURATION_MS = 200;
