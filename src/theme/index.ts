export * from './theme-context';
export * from './tokens';
export * from './typography';
