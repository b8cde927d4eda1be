export * from './fence';
export * from './schemas';
