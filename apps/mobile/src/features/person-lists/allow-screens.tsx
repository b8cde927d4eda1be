import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { dateOrderCheck } from '@homeward/contracts/common';
import type { Door } from '@homeward/contracts/doors';
import { allowanceSchema, type PersonEntryDetail } from '@homeward/contracts/person-lists';
import { addMonths } from 'date-fns/addMonths';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { CardNumberField } from '../cards/card-number-field';
import { DoorChoiceField } from '../doors/door-choice-field';
import { useCompoundDoors } from '../doors/queries';
import { PhotoField } from '../photos/photo-field';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { personFormSchema } from './person-form-schema';
import { usePersonEntry, useSaveAllowEntry } from './queries';
import { useEntryPhotos } from './use-entry-photos';

const DEFAULT_MONTH_COUNT = 3;

const allowFormSchema = personFormSchema.extend(allowanceSchema.shape).check(dateOrderCheck);

function AllowForm({ doors, entry }: { doors: Door[]; entry?: PersonEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveEntry = useSaveAllowEntry(entry?.id);
  const uploads = usePhotoUploads();
  const [today] = useState(Date.now);

  const form = useForm({
    schema: allowFormSchema,
    initialValues: {
      name: entry?.name ?? '',
      note: entry?.note ?? '',
      phoneNumber: formatPhoneNumber(entry?.phoneNumber ?? ''),
      cardNumber: '',
      photos: useEntryPhotos(entry && { entryId: entry.id, photoId: entry.photoId }),
      startDate: entry?.startDate ?? toCalendarDate(today),
      endDate: entry?.endDate ?? toCalendarDate(addMonths(today, DEFAULT_MONTH_COUNT)),
      doorIds: entry?.doors.map((door) => door.id) ?? [],
    },
    async onSubmit({ photos, ...values }) {
      const { id } = await uploads.submitWithPhotos(photos, ([photoId]) =>
        saveEntry.mutateAsync({ ...values, photoId }),
      );
      showToast({ title: t('common.saved') });
      if (entry) navigateBack();
      else router.replace(`/people/${id}`);
    },
  });
  const { fields } = form;

  return (
    <FormScreen title={t('personLists.lists.allow')} form={form} submitLabel={t('common.save')}>
      <Banner
        tone="primary"
        icon="account-check-outline"
        message={t('personLists.purposes.allow')}
      />
      <TextField field={fields.name} label={t('personLists.name')} />
      <TextField
        field={fields.note}
        label={t('personLists.notes.allow')}
        placeholder={t('personLists.purposePlaceholder')}
      />
      <PhoneNumberField field={fields.phoneNumber} hint={t('personLists.optionalPhoneHint')} />
      <CardNumberField
        field={fields.cardNumber}
        label={t('personLists.optionalCard')}
        hint={entry ? t('personLists.keepCredentialHint') : t('personLists.qrCodeHint')}
      />
      <DateField field={fields.startDate} label={t('personLists.startDate')} />
      <DateField field={fields.endDate} label={t('personLists.endDate')} />
      <DoorChoiceField field={fields.doorIds} doors={doors} />
      <PhotoField
        field={fields.photos}
        uploads={uploads}
        maxCount={1}
        label={t('personLists.optionalPhoto')}
        hint={t('personLists.photoHints.allow')}
      />
    </FormScreen>
  );
}

export function AllowFormScreen({ entry }: { entry?: PersonEntryDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('personLists.lists.allow')} query={useCompoundDoors()}>
      {(doors) => <AllowForm doors={doors} entry={entry} />}
    </QueryGate>
  );
}

export function AllowEntryEditScreen(): ReactElement {
  const { t } = useTranslation();
  const entryQuery = usePersonEntry(useLocalSearchParams<{ entryId: string }>().entryId);
  return (
    <QueryGate title={t('personLists.lists.allow')} query={entryQuery}>
      {(entry) => <AllowFormScreen entry={entry} />}
    </QueryGate>
  );
}
