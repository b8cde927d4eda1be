export * from './calendar-date';
export * from './errors';
export * from './json';
export * from './language';
export * from './pagination';
export * from './primitives';
export * from './text';
export * from './validation';
