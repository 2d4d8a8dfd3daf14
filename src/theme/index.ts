// The theme's public interface.
export * from './metrics';
export * from './palettes';
export * from './themes';
export * from './typography';
