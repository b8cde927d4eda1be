export { BlockedResidentPickerScreen as default } from '../../../../features/person-lists/block-screens';
