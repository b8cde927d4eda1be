export { BlockedResidentPickerScreen as default } from '../../../../features/person-lists/resident-picker-screen';
