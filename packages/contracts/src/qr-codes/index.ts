export * from './scan-filter';
export * from './tokens';
