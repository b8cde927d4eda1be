import { calendarDateSchema } from '@homeward/contracts/common';
import { createIdentifierCheck, MAX_PERSON_NOTE_LENGTH } from '@homeward/contracts/person-lists';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { CardNumberField } from '../cards/card-number-field';
import { PhotoField } from '../photos/photo-field';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { personFormSchema } from './person-form-schema';
import { PhotoOnlyBanner } from './photo-only-banner';
import { useBlockPerson } from './queries';

const blockFormSchema = personFormSchema
  .extend({ endDate: allowEmpty(calendarDateSchema) })
  .check(createIdentifierCheck(({ photos }) => photos.length > 0));

export function BlockFormScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const blockPerson = useBlockPerson();
  const uploads = usePhotoUploads();
  const { name = '', phoneNumber = '' } = useLocalSearchParams<{
    name?: string;
    phoneNumber?: string;
  }>();

  const form = useForm({
    schema: blockFormSchema,
    initialValues: { name, phoneNumber, cardNumber: '', note: '', endDate: '', photos: [] },
    async onSubmit({ photos, ...entry }) {
      const { id } = await uploads.submitWithPhotos(photos, ([photoId]) =>
        blockPerson.mutateAsync({ ...entry, photoId }),
      );
      showToast({ title: t('common.saved') });
      router.replace(`/people/${id}`);
    },
  });
  const { fields, values } = form;
  const hasOnlyPhoto =
    values.photos.length > 0 && !values.phoneNumber.trim() && !values.cardNumber.trim();

  return (
    <FormScreen
      title={t('personLists.add.block')}
      form={form}
      submitLabel={t('personLists.add.block')}
      submitTone="solidError"
    >
      <Banner
        tone="warning"
        icon="account-cancel-outline"
        message={t('personLists.purposes.block')}
      />
      <TextField field={fields.name} label={t('personLists.name')} />
      <PhoneNumberField field={fields.phoneNumber} hint={t('personLists.identifierHint')} />
      <CardNumberField field={fields.cardNumber} label={t('personLists.optionalCard')} />
      <PhotoField
        field={fields.photos}
        uploads={uploads}
        maxCount={1}
        label={t('personLists.optionalPhoto')}
        hint={t('personLists.photoHints.block')}
      />
      {hasOnlyPhoto && <PhotoOnlyBanner />}
      <TextField
        multiline
        field={fields.note}
        label={t('personLists.notes.block')}
        maxCodePointCount={MAX_PERSON_NOTE_LENGTH}
      />
      <DateField field={fields.endDate} label={t('personLists.endDate')}>
        <Row>
          <Chip
            role="checkbox"
            label={t('personLists.noEndDate')}
            isSelected={fields.endDate.value === ''}
            onPress={() => fields.endDate.onChange('')}
          />
        </Row>
      </DateField>
    </FormScreen>
  );
}
