export { MoveOutScreen as default } from '../../../../../features/roster/move-out-screen';
