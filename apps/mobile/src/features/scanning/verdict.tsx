import type { OpenResult, StaffOpenEvent } from '@homeward/contracts/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { CallButton } from '../../ui/call-button';
import { Card, RowGroup } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { type Tone, TONES, useAppTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

const UNCERTAIN_APPEARANCE = { tone: 'warning', icon: 'alert-circle' } as const;
const RESULT_APPEARANCES: Record<OpenResult, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'solid', icon: 'check-circle' },
  denied: { tone: 'solidError', icon: 'close-circle' },
  failed: UNCERTAIN_APPEARANCE,
  timeout: UNCERTAIN_APPEARANCE,
  pending: UNCERTAIN_APPEARANCE,
};

function Holder({
  event: { visitorName, personName, phoneNumber, address, isAllowListed },
}: {
  event: StaffOpenEvent;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  if (personName === null) return null;

  const details = [
    visitorName && t('scanning.host'),
    isAllowListed && t('personLists.lists.allow'),
    address && formatAddress(address),
  ];
  const callButton = phoneNumber !== null && (
    <CallButton name={personName} phoneNumber={phoneNumber} />
  );
  return (
    <RowGroup>
      {visitorName !== null && (
        <ListRow
          icon="account-clock-outline"
          tone="info"
          title={visitorName}
          subtitle={t('scanning.visitor')}
        />
      )}
      <ListRow
        icon="home-account"
        title={personName}
        subtitle={joinDetails(details)}
        trailing={callButton}
      />
    </RowGroup>
  );
}

export function Verdict({ event }: { event: StaffOpenEvent }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { tone, icon } = RESULT_APPEARANCES[event.result];
  const { foreground, background } = TONES[tone];
  const title = t(`scanning.verdicts.${event.result}`);
  const explanation = event.denialReason
    ? t(`access.denialReasons.${event.denialReason}`)
    : event.doorName;
  useAnnouncement(`${title} ${explanation}`);

  return (
    <>
      <Card accessible role="alert" style={{ backgroundColor: colors[background] }}>
        <Row gap={14}>
          <Icon name={icon} color={foreground} size={72} />
          <Column fill>
            <Text variant={tone === 'warning' ? 'headline' : 'display'} color={foreground}>
              {title}
            </Text>
            <Text variant="title" color={foreground}>
              {explanation}
            </Text>
          </Column>
        </Row>
      </Card>
      <Holder event={event} />
    </>
  );
}
