export * from './connection-rules';
export * from './connections';
export * from './schemas';
