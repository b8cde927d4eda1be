import type { CompoundDetail } from '@homeward/contracts/compounds';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { AddressFields } from '../compounds/address-fields';
import { useCompound } from '../compounds/queries';
import { FaceVerificationFields } from '../faces/face-verification-fields';
import { useApplicationForm } from './use-application-form';

const ROLES = ['owner', 'tenant'] as const;

function ApplicationForm({ compound }: { compound: CompoundDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useApplicationForm(compound);

  return (
    <FormScreen
      title={t('bindings.application.title')}
      form={form}
      submitLabel={t('bindings.application.submit')}
    >
      <RowGroup>
        <ListRow icon="home-city-outline" title={compound.name} subtitle={compound.streetAddress} />
      </RowGroup>
      <AddressFields form={form} buildings={compound.buildings} />
      <SingleChoiceField
        field={form.fields.role}
        label={t('bindings.application.role')}
        options={ROLES.map((role) => ({ value: role, label: t(`bindings.roles.${role}`) }))}
      />
      {compound.requiresFace && <FaceVerificationFields form={form} />}
    </FormScreen>
  );
}

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { compoundId } = useLocalSearchParams<{ compoundId: string }>();
  return (
    <QueryGate title={t('bindings.application.title')} query={useCompound(compoundId)}>
      {(compound) => <ApplicationForm compound={compound} />}
    </QueryGate>
  );
}
