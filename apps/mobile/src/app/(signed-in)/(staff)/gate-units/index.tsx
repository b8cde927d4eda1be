export { GateUnitListScreen as default } from '../../../../features/gate-units/gate-unit-list-screen';
