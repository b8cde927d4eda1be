export * from './batches';
export * from './periods';
export * from './schemas';
