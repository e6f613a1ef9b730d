export * from './challenges';
export * from './pair-link';
export * from './sharing';
export * from './stored-state';
