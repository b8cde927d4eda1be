export * from './connections';
export * from './schemas';
