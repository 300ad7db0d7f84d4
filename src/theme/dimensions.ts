export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { field: 14, card: 20, sheet: 28, round: 999 } as const;

export const sizes = { screenMargin: 20, row: 72, field: 52, touchTarget: 44 } as const;
