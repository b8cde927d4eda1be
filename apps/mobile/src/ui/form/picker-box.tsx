import type { ReactElement } from 'react';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useFieldBoxStyles } from './text-box';

interface PickerBoxProps {
  label: string;
  /** The formatted value, or undefined before one is chosen. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  hasError,
  onPress,
}: PickerBoxProps): ReactElement {
  const styles = useFieldBoxStyles();
  return (
    <Touchable
      aria-label={`${label}, ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, hasError && styles.invalid]}
    >
      <Column fill>
        {text ? (
          <Text variant="bodyStrong">{text}</Text>
        ) : (
          <Text color="onSurfaceVariant">{placeholder}</Text>
        )}
      </Column>
      <Icon name={icon} color="onSurfaceVariant" />
    </Touchable>
  );
}
