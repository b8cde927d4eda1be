export { GateUnitPairingScreen as default } from '../../../../features/gate-units/pairing-screen';
