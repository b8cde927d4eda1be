import type { DoorSettings } from '@homeward/contracts/door-settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-form';
import { Column, Row } from '../../ui/layout';
import { CARD_GAP } from '../../ui/theme';
import { FACTORY_SETTINGS, RELAY_PRESETS } from './device-presets';
import { canKeepPassword, type DoorFormValues } from './door-form-values';

const DRIVERS = ['httpRelay', 'weigeng', 'hikvision', 'dahua'] as const;
const DEVICE_KINDS = ['doorController', 'barrier', 'faceTerminal'] as const;
const VERBATIM_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

export interface DoorFieldsProps {
  form: Form<DoorFormValues>;
  /** Undefined for a new door. */
  door?: DoorSettings;
}

function HikvisionFields({ form }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SingleChoiceField
        field={form.fields.deviceKind}
        label={t('doorSettings.deviceKind')}
        options={DEVICE_KINDS.map((value) => ({
          value,
          label: t(`doorSettings.deviceKinds.${value}`),
        }))}
      />
      {form.values.deviceKind === 'faceTerminal' && (
        <Banner
          tone="warning"
          icon="face-recognition"
          title={t('doorSettings.takeover.title')}
          message={t('doorSettings.takeover.message')}
        />
      )}
    </>
  );
}

function RelayFields({ form }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const field = form.fields.pathTemplate;
  return (
    <>
      <SingleChoiceField
        field={{ ...field, error: undefined }}
        label={t('doorSettings.preset')}
        options={RELAY_PRESETS}
      />
      <TextField
        {...VERBATIM_INPUT}
        field={field}
        label={t('doorSettings.pathTemplate')}
        hint={t('doorSettings.pathHint')}
        inputMode="url"
      />
    </>
  );
}

function CredentialFields({ form, door }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, values } = form;
  return (
    <>
      <TextField
        {...VERBATIM_INPUT}
        field={fields.username}
        label={t('doorSettings.username')}
        hint={values.driver === 'httpRelay' ? t('doorSettings.optionalHint') : undefined}
      />
      <TextField
        {...VERBATIM_INPUT}
        secureTextEntry
        field={fields.password}
        label={t('doorSettings.password')}
        hint={
          canKeepPassword(values, door)
            ? t('doorSettings.keepPasswordHint')
            : t('doorSettings.passwordHint')
        }
      />
    </>
  );
}

export function ConnectionFields({ form, door }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields } = form;
  const { driver } = form.values;

  function selectDriver(newDriver: DoorFormValues['driver']): void {
    if (newDriver !== driver) form.setValues({ driver: newDriver, ...FACTORY_SETTINGS[newDriver] });
  }

  return (
    <>
      <SingleChoiceField
        field={{ value: driver, onChange: selectDriver }}
        label={t('doorSettings.driver')}
        options={DRIVERS.map((value) => ({ value, label: t(`doorSettings.drivers.${value}`) }))}
      />
      {driver === 'hikvision' && <HikvisionFields form={form} />}
      <Row wrap gap={CARD_GAP} align="flex-start">
        <Column style={styles.host}>
          <TextField
            {...VERBATIM_INPUT}
            field={fields.host}
            label={t('doorSettings.host')}
            keyboardType="numbers-and-punctuation"
          />
        </Column>
        <Column style={styles.port}>
          <TextField field={fields.port} label={t('doorSettings.port')} inputMode="numeric" />
        </Column>
      </Row>
      {driver === 'weigeng' && (
        <TextField
          field={fields.serialNumber}
          label={t('doorSettings.serialNumber')}
          inputMode="numeric"
        />
      )}
      {driver === 'httpRelay' ? (
        <RelayFields form={form} />
      ) : (
        <TextField
          field={fields.channel}
          label={t('doorSettings.channel')}
          hint={t('doorSettings.channelHint')}
          inputMode="numeric"
        />
      )}
      {driver !== 'weigeng' && <CredentialFields form={form} door={door} />}
    </>
  );
}

const styles = StyleSheet.create({
  host: { flexGrow: 3, flexBasis: 200 },
  port: { flexGrow: 1, flexBasis: 110 },
});
