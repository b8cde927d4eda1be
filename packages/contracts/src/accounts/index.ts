export * from './phone-number';
export * from './schemas';
