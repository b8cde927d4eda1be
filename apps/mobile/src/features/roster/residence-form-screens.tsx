import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { selectedIdSchema } from '@homeward/contracts/common';
import {
  floorAreaSchema,
  formatFloorArea,
  parseFloorArea,
  type Residence,
  type ResidenceContent,
  residenceContentSchema,
} from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n/use-format';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { AddressFields } from '../compounds/address-fields';
import { useBuildings } from './building-queries';
import { DeleteButton } from './delete-button';
import { ownerFormSchema, OwnersField } from './owners-field';
import {
  useAddResidence,
  useDeleteResidence,
  useEditResidence,
  useRouteResidence,
} from './residence-queries';

const residenceFormSchema = residenceContentSchema
  .pick({ unitId: true, roomNumber: true })
  .extend({
    buildingId: selectedIdSchema,
    floorArea: allowEmpty(z.string().transform(parseFloorArea).pipe(floorAreaSchema)),
    owners: z.array(ownerFormSchema),
  })
  .transform(({ unitId, roomNumber, floorArea, owners }) => ({
    unitId,
    roomNumber,
    floorAreaHundredths: floorArea ?? null,
    owners,
  }));

interface ResidenceFormProps {
  title: string;
  initialValues: z.input<typeof residenceFormSchema>;
  onSubmit: (content: ResidenceContent) => Promise<void>;
  deleteButton?: ReactNode;
}

function ResidenceForm({
  title,
  initialValues,
  onSubmit,
  deleteButton,
}: ResidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ schema: residenceFormSchema, initialValues, onSubmit });

  return (
    <QueryGate title={title} query={useBuildings()}>
      {(buildings) => (
        <FormScreen
          title={title}
          form={form}
          submitLabel={t('common.save')}
          secondaryAction={deleteButton}
        >
          <AddressFields form={form} buildings={buildings} />
          <TextField
            field={form.fields.floorArea}
            label={t('roster.residence.floorArea')}
            hint={t('roster.residence.floorAreaHint')}
            inputMode="decimal"
          />
          <OwnersField field={form.fields.owners} />
        </FormScreen>
      )}
    </QueryGate>
  );
}

export function NewResidenceScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const addResidence = useAddResidence();

  async function saveResidence(content: ResidenceContent): Promise<void> {
    const { id } = await addResidence.mutateAsync(content);
    showToast({ title: t('common.saved') });
    router.replace(`/roster/${id}`);
  }

  return (
    <ResidenceForm
      title={t('roster.residence.add')}
      initialValues={{ buildingId: '', unitId: '', roomNumber: '', floorArea: '', owners: [] }}
      onSubmit={saveResidence}
    />
  );
}

function ResidenceEditor({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const showToast = useToast();
  const { id, buildingId, unitId, address, floorAreaHundredths, owners } = residence;
  const editResidence = useEditResidence(id);

  async function saveResidence(content: ResidenceContent): Promise<void> {
    await editResidence.mutateAsync(content);
    showToast({ title: t('common.saved') });
    navigateBack();
  }

  return (
    <ResidenceForm
      title={t('roster.residence.edit')}
      initialValues={{
        buildingId,
        unitId,
        roomNumber: address.roomNumber,
        floorArea: floorAreaHundredths ? formatFloorArea(floorAreaHundredths) : '',
        owners: owners.map(({ name, phoneNumber }) => ({
          name,
          phoneNumber: phoneNumber ? formatPhoneNumber(phoneNumber) : '',
        })),
      }}
      onSubmit={saveResidence}
      deleteButton={
        <DeleteButton
          label={t('roster.residence.delete')}
          name={formatAddress(address)}
          message={t('roster.residence.deleteMessage')}
          deletion={useDeleteResidence(id)}
          returnPath="/roster"
        />
      }
    />
  );
}

export function EditResidenceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('roster.residence.edit')} query={useRouteResidence()}>
      {(residence) => <ResidenceEditor residence={residence} />}
    </QueryGate>
  );
}
