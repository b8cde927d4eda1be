import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

interface LayoutProps extends ComponentProps<typeof View> {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...layoutProps} />;
}
