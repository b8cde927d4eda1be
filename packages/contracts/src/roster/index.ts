export * from './buildings';
export * from './floor-area';
export * from './residences';
