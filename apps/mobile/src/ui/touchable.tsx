import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'style' | 'onPress'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shows a ripple on Android and a highlight on iOS. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role={role}
      onPress={() => onPress()}
      style={style}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
