import {
  MAX_TICKET_PHOTO_COUNT,
  MAX_TICKET_TEXT_LENGTH,
  type TicketCategory,
  type TicketGroup,
  type TicketKind,
} from '@homeward/contracts/tickets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { PhotoField } from '../photos/photo-field';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { PreferredTimeField } from './preferred-time-field';
import { useTicketForm } from './use-ticket-form';

const COMPLAINT_KINDS = ['complaint', 'suggestion'] as const;

const CATEGORIES: Record<TicketGroup, TicketCategory[]> = {
  repairs: ['plumbing', 'electric', 'publicArea', 'other'],
  complaints: ['noise', 'cleanliness', 'parking', 'publicArea', 'service', 'other'],
};

function NewTicketScreen({ initialKind }: { initialKind: TicketKind }): ReactElement {
  const { t } = useTranslation();
  const uploads = usePhotoUploads();
  const group = initialKind === 'repair' ? 'repairs' : 'complaints';
  const form = useTicketForm(initialKind, uploads);
  const { fields, values } = form;

  /** Staff cannot contact an anonymous author, so the contact time is cleared and hidden. */
  function setAnonymous(isAnonymous: boolean): void {
    form.setValues({ isAnonymous, preferredAt: '' });
  }

  return (
    <FormScreen
      title={t(`tickets.${group}.create`)}
      form={form}
      submitLabel={t('tickets.form.submit')}
    >
      {group === 'complaints' && (
        <>
          <SingleChoiceField
            field={fields.kind}
            label={t('tickets.form.kind')}
            options={COMPLAINT_KINDS.map((value) => ({
              value,
              label: t(`tickets.kinds.${value}`),
            }))}
          />
          <RowGroup>
            <SwitchRow
              title={t('tickets.form.anonymous')}
              subtitle={t('tickets.form.anonymousHint')}
              field={{ value: values.isAnonymous, onChange: setAnonymous }}
            />
          </RowGroup>
        </>
      )}
      <SingleChoiceField
        field={fields.category}
        label={t('tickets.form.category')}
        options={CATEGORIES[group].map((value) => ({
          value,
          label: t(`tickets.categories.${value}`),
        }))}
      />
      <TextField
        multiline
        field={fields.text}
        label={t('tickets.form.text')}
        placeholder={t(`tickets.${group}.placeholder`)}
        hint={values.isAnonymous ? t('tickets.form.anonymousReminder') : undefined}
        maxCodePointCount={MAX_TICKET_TEXT_LENGTH}
      />
      <PhotoField
        field={fields.photos}
        label={t('tickets.form.photos')}
        uploads={uploads}
        maxCount={MAX_TICKET_PHOTO_COUNT}
      />
      {!values.isAnonymous && (
        <PreferredTimeField
          field={fields.preferredAt}
          label={t(`tickets.${group}.preferredTime`)}
        />
      )}
    </FormScreen>
  );
}

export function NewRepairScreen(): ReactElement {
  return <NewTicketScreen initialKind="repair" />;
}

export function NewComplaintScreen(): ReactElement {
  const { kind } = useLocalSearchParams();
  return <NewTicketScreen initialKind={kind === 'suggestion' ? kind : 'complaint'} />;
}
