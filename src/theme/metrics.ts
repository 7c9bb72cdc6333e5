export const space = { xs: 4, sm: 8, tile: 10, card: 14, page: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16 } as const;
export const size = { target: 44, row: 48, header: 56, tile: 64, mainTile: 76, pageWidth: 560 } as const;
export const DISABLED_OPACITY = 0.45;
