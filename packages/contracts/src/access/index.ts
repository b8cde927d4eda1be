export * from './open-events';
export * from './open-requests';
