export { publishToCompound } from '../../realtime/realtime-bus';
