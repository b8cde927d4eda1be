import type { CompoundSettingsDetail } from '@homeward/contracts/compound-settings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RowGroup, Section } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { Hint } from '../../ui/form/field-frame';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { type Field, type FormFields, useForm } from '../../ui/form/use-form';
import { DetailRow, ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useCompoundSettings, useSaveCompoundSettings } from './queries';
import {
  settingsFormSchema,
  type SettingsFormValues,
  toSettingsFormValues,
} from './settings-form-values';

function TimeZoneField({
  field,
  savedTimeZone,
}: {
  field: Field<string>;
  savedTimeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const labels = {
    [savedTimeZone]: savedTimeZone,
    'Asia/Shanghai': t('compoundSettings.timeZones.beijing'),
    'Asia/Urumqi': t('compoundSettings.timeZones.urumqi'),
  };

  return (
    <>
      <SingleChoiceField
        field={field}
        label={t('compoundSettings.timeZone')}
        options={Object.entries(labels).map(([value, label]) => ({ value, label }))}
      />
      {field.value !== savedTimeZone && (
        <Banner
          isAlert
          tone="warning"
          icon="clock-alert-outline"
          message={t('compoundSettings.timeZoneWarning')}
        />
      )}
    </>
  );
}

function BankAccountFields({ fields }: FormFields<SettingsFormValues>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('compoundSettings.payments')}>
        <RowGroup>
          <SwitchRow
            icon="bank-outline"
            tone="info"
            field={fields.acceptsTransfers}
            title={t('compoundSettings.acceptsTransfers')}
            subtitle={t('compoundSettings.acceptsTransfersHint')}
          />
        </RowGroup>
      </Section>
      {fields.acceptsTransfers.value && (
        <>
          <TextField field={fields.accountName} label={t('compoundSettings.accountName')} />
          <TextField field={fields.bankName} label={t('compoundSettings.bankName')} />
          <TextField
            field={fields.accountNumber}
            label={t('compoundSettings.accountNumber')}
            inputMode="numeric"
          />
        </>
      )}
    </>
  );
}

function AccessOptions({ fields }: FormFields<SettingsFormValues>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('compoundSettings.access')}>
      <RowGroup>
        <SwitchRow
          icon="face-recognition"
          field={fields.requiresFace}
          title={t('compoundSettings.requiresFace')}
          subtitle={t('compoundSettings.requiresFaceHint')}
        />
        <SwitchRow
          icon="heart-pulse"
          field={fields.usesHealthCodes}
          title={t('compoundSettings.usesHealthCodes')}
          subtitle={t('compoundSettings.usesHealthCodesHint')}
        />
        <ListRow
          icon="account-alert-outline"
          tone="warning"
          title={t('compoundSettings.snapshotMatching')}
          subtitle={t('compoundSettings.snapshotMatchingHint')}
          onPress={() => router.push('/face-alerts')}
        />
      </RowGroup>
    </Section>
  );
}

function SettingsForm({
  detail: { deviceSubnets, ...settings },
}: {
  detail: CompoundSettingsDetail;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveSettings = useSaveCompoundSettings();
  const form = useForm({
    schema: settingsFormSchema,
    initialValues: toSettingsFormValues(settings),
    async onSubmit(newSettings) {
      await saveSettings.mutateAsync(newSettings);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });
  const { fields } = form;

  return (
    <FormScreen title={t('compoundSettings.title')} form={form} submitLabel={t('common.save')}>
      <FigureCard label={settings.streetAddress} figure={settings.name} />
      <TextField field={fields.name} label={t('compoundSettings.name')} />
      <TextField field={fields.streetAddress} label={t('compoundSettings.streetAddress')} />
      <TextField
        field={fields.propertyPhoneNumber}
        label={t('compoundSettings.propertyPhone')}
        hint={t('compoundSettings.propertyPhoneHint')}
        inputMode="tel"
      />
      <TimeZoneField field={fields.timeZone} savedTimeZone={settings.timeZone} />
      <BankAccountFields fields={fields} />
      <AccessOptions fields={fields} />
      <RowGroup>
        <DetailRow label={t('compoundSettings.deviceSubnets')} value={deviceSubnets.join('\n')} />
      </RowGroup>
      <Hint text={t('compoundSettings.deviceSubnetsHint')} />
    </FormScreen>
  );
}

export function CompoundSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('compoundSettings.title')} query={useCompoundSettings()}>
      {(detail) => <SettingsForm detail={detail} />}
    </QueryGate>
  );
}
