import { phoneNumberSchema } from '@homeward/contracts/accounts';
import { cardNumberSchema } from '@homeward/contracts/cards';
import { personFieldsSchema } from '@homeward/contracts/person-lists';
import { allowEmpty } from '../../ui/form/optional-field';
import { createPhotosSchema } from '../photos/photo-source';

export const personFormSchema = personFieldsSchema.omit({ photoId: true }).extend({
  photos: createPhotosSchema(1),
  phoneNumber: allowEmpty(phoneNumberSchema),
  cardNumber: allowEmpty(cardNumberSchema),
});
