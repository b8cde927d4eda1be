export * from './peer-link';
export * from './schemas';
