export { NewPhoneEntryScreen as default } from '../../../../features/phones/phone-form-screens';
