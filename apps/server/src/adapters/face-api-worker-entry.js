import { register } from 'tsx/esm/api';

register();
const { detectFaces } = await import('./face-api-worker.ts');

export default detectFaces;
