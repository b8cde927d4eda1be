export { CareResidentPickerScreen as default } from '../../../../features/special-care/care-resident-picker-screen';
