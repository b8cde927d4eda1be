import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDialer } from '../../ui/use-dialer';

const EMERGENCY_NUMBERS = [
  { service: 'police', phoneNumber: '110' },
  { service: 'fire', phoneNumber: '119' },
  { service: 'ambulance', phoneNumber: '120' },
] as const;

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialNumber = useDialer();

  return (
    <Row gap={8} align="stretch">
      {EMERGENCY_NUMBERS.map(({ service, phoneNumber }) => (
        <Touchable key={service} onPress={() => dialNumber(phoneNumber)} style={styles.number}>
          <Text variant="bodyStrong" color="error" align="center" maxFontSizeMultiplier={1.3}>
            {`${t(`phones.emergency.${service}`)} ${phoneNumber}`}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  number: {
    flex: 1,
    minHeight: sizes.control,
    borderRadius: RADII.button,
    backgroundColor: colors.errorContainer,
    justifyContent: 'center',
  },
}));
