import type { VisitorPassDetail } from '@homeward/contracts/visitor-passes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { HeroCard, RowGroup } from '../../ui/card';
import { IconBox } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { DetailRow } from '../../ui/list-row';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { createStyles, RADII, useAppTheme } from '../../ui/theme';
import { useBinding } from '../bindings/binding-selection';
import { PasswordDigits } from '../passwords/password-digits';
import { getDisplayedStatus, usePassPeriodText } from './pass-labels';

const NOTCH_RADIUS = 11;

function Perforation(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.outlineVariant}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Circle cy="50%" r={NOTCH_RADIUS} fill={colors.background} />
      <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={colors.background} />
    </Svg>
  );
}

function PassCredentials({ credentials }: Pick<VisitorPassDetail, 'credentials'>): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { address } = useBinding();
  // With large text, a smaller code leaves the password in view.
  const qrCodeSize = useAppTheme().isLargeText ? 152 : 172;
  if (!credentials || !address) {
    return (
      <>
        <IconBox name="qrcode-remove" tone="neutral" size={72} />
        <Text color="onSurfaceVariant" align="center">
          {t('visitors.inactiveHint')}
        </Text>
      </>
    );
  }
  return (
    <>
      <QrCode text={credentials.qrToken} label={t('visitors.qrCode')} maxSize={qrCodeSize} />
      <Text variant="caption" align="center">
        {t('visitors.passwordHint', { address: formatAddress(address) })}
      </Text>
      <PasswordDigits password={credentials.password} />
    </>
  );
}

export function PassTicket({ pass }: { pass: VisitorPassDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const styles = useStyles();
  const { maxUseCount, usedCount } = pass;

  return (
    <View style={styles.ticket}>
      <HeroCard style={styles.heading}>
        <Row gap={8}>
          <Column fill>
            <Text variant="caption" color="onHeroVariant">
              {useBinding().compound.name}
            </Text>
            <Text variant="headline" color="onHero">
              {pass.visitorName}
            </Text>
          </Column>
          <Badge
            tone={pass.credentials ? 'accent' : 'hero'}
            label={t(`visitors.statuses.${getDisplayedStatus(pass)}`)}
          />
        </Row>
      </HeroCard>
      <Column align="center" gap={6} style={styles.credentials}>
        <PassCredentials credentials={pass.credentials} />
      </Column>
      <Perforation />
      <RowGroup>
        <DetailRow label={t('visitors.period')} value={usePassPeriodText(pass)} />
        <DetailRow
          label={t('visitors.remaining')}
          value={t('visitors.remainingValue', {
            remainingCount: maxUseCount - usedCount,
            maxUseCount,
          })}
        />
        <DetailRow
          label={t('bindings.terms.doors')}
          value={formatList(pass.doorNames) || t('bindings.terms.noDoors')}
        />
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticket: { borderRadius: RADII.hero, backgroundColor: colors.surface, overflow: 'hidden' },
  heading: { borderRadius: 0 },
  credentials: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 4 },
}));
