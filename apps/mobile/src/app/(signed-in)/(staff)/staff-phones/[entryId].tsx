export { EditPhoneEntryScreen as default } from '../../../../features/phones/phone-form-screens';
