import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { TextField } from '../../ui/form/text-field';
import { IconBox, type IconName } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ConnectionFields, type DoorFieldsProps } from './connection-fields';
import { ConnectionTester } from './connection-tester';
import { UnitChoiceField } from './unit-choice-field';

const DOOR_KINDS = ['gate', 'door', 'vehicleGate'] as const;

function GroupHeading({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <Row gap={10} style={styles.heading}>
      <IconBox name={icon} size={32} />
      <Text role="heading" variant="title">
        {title}
      </Text>
    </Row>
  );
}

export function DoorFields({ form, door }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupHeading icon="door" title={t('doorSettings.groups.basics')} />
      <TextField
        field={form.fields.name}
        label={t('doorSettings.name')}
        placeholder={t('doorSettings.namePlaceholder')}
      />
      <SingleChoiceField
        field={form.fields.kind}
        label={t('doorSettings.kind')}
        options={DOOR_KINDS.map((value) => ({ value, label: t(`doorSettings.kinds.${value}`) }))}
      />
      <GroupHeading icon="lan" title={t('doorSettings.groups.connection')} />
      <ConnectionFields form={form} door={door} />
      <ConnectionTester form={form} door={door} />
      <GroupHeading icon="key-outline" title={t('doorSettings.groups.access')} />
      <UnitChoiceField
        field={form.fields.unitIds}
        label={t('doorSettings.units')}
        hint={t('doorSettings.unitsHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 12, paddingHorizontal: 4 } });
