import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../button';
import { Row } from '../layout';
import { ListRow } from '../list-row';
import { Text } from '../text';
import type { Field } from './use-form';

interface StepperRowProps {
  field: Field<number>;
  title: string;
  subtitle?: string;
  min: number;
  max: number;
}

/** Belongs inside a `RowGroup`. */
export function StepperRow({
  field: { value, onChange },
  min,
  max,
  ...rowProps
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const stepper = (
    <Row>
      <IconButton
        icon="minus"
        color="primary"
        background="surfaceVariant"
        label={t('common.decrease', { label: rowProps.title })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="title" align="center" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        color="primary"
        background="surfaceVariant"
        label={t('common.increase', { label: rowProps.title })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
  return <ListRow {...rowProps} shouldWrap={false} trailing={stepper} />;
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
