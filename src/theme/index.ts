export * from './appearanceStore';
export * from './metrics';
export * from './palettes';
export * from './ThemeProvider';
export * from './typography';
export * from './useIsNarrowWindow';
export * from './useIsShortWindow';
