export * from './schemas';
export * from './staff-roles';
