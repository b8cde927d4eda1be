import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { ListRow, type RowContentProps } from '../list-row';
import { Text } from '../text';
import { createStyles, RADII, useAppTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldError } from './field-frame';
import type { Field } from './use-form';

interface CheckboxFieldProps {
  field: Field<boolean>;
  label: string;
  /** A link that follows the label and has its own touch target. */
  link?: ReactNode;
}

export function CheckboxField({ field, label, link }: CheckboxFieldProps): ReactElement {
  const styles = useStyles();
  const uncheckedColor = field.error ? 'error' : 'outline';
  return (
    <Column>
      <Row wrap>
        <Touchable
          role="checkbox"
          aria-checked={field.value}
          onPress={() => field.onChange(!field.value)}
          style={styles.checkbox}
        >
          <Icon
            name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={field.value ? 'primary' : uncheckedColor}
          />
          <Text variant="caption">{label}</Text>
        </Touchable>
        {link}
      </Row>
      <FieldError error={field.error} />
    </Column>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'trailing'> {
  field: Field<boolean>;
  isDisabled?: boolean;
}

/** Belongs inside a `RowGroup`. */
export function SwitchRow({ field, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const control = (
    <Switch
      accessible
      accessibilityLabel={rowProps.title}
      value={field.value}
      onValueChange={field.onChange}
      disabled={isDisabled}
      color={colors.primary}
    />
  );
  // The whole row is the touch target, because a switch is smaller than the minimum size.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : () => field.onChange(!field.value)}
    >
      <ListRow {...rowProps} trailing={control} />
    </Pressable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  checkbox: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 2,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
