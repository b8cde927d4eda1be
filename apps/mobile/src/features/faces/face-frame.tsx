import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/card';
import { IconBox } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';

/** The frame's width as a fraction of the window's height, so that the whole face stays in view. */
const MAX_WIDTH_FRACTION = 0.34;

const TIPS = [
  { name: 'pose', icon: 'face-recognition' },
  { name: 'light', icon: 'white-balance-sunny' },
  { name: 'uncovered', icon: 'face-mask-outline' },
] as const;

/** An oval that `children` fill: the camera, or the photo that it took. */
export function FaceFrame({
  hasError,
  children,
}: PropsWithChildren<{ hasError?: boolean }>): ReactElement {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_FRACTION;
  return (
    <View style={[styles.ring, hasError && styles.invalid, { maxWidth }]}>
      <View style={styles.oval}>{children}</View>
    </View>
  );
}

export function CaptureTips(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={8} align="flex-start">
        {TIPS.map(({ name, icon }) => (
          <Column key={name} fill gap={6} align="center">
            <IconBox name={icon} />
            <Text variant="caption" color="onSurface" align="center">
              {t(`faces.capture.tips.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: '80%',
    marginVertical: 8,
    padding: 6,
    alignSelf: 'center',
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
  },
  invalid: { borderColor: colors.error },
  oval: {
    aspectRatio: 3 / 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
