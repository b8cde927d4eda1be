export { UnitDoorsScreen as default } from '../../../../features/door-settings/unit-doors-screen';
