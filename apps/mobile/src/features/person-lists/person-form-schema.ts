import { phoneNumberSchema } from '@homeward/contracts/accounts';
import { cardNumberSchema } from '@homeward/contracts/cards';
import { personFieldsSchema } from '@homeward/contracts/person-lists';
import { allowEmpty } from '../../ui/form/optional-field';

export const personFormSchema = personFieldsSchema.extend({
  phoneNumber: allowEmpty(phoneNumberSchema),
  cardNumber: allowEmpty(cardNumberSchema),
});
