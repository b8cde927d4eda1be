import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { FixedContent, Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { CardsPanel } from '../cards/cards-panel';
import { PasswordPanel } from '../passwords/password-panel';
import { QrCodePanel } from '../qr-codes/qr-code-panel';
import { DoorList } from './door-list';

const TABS = ['tap', 'qr', 'password', 'cards'] as const;
const PANELS = { tap: DoorList, qr: QrCodePanel, password: PasswordPanel, cards: CardsPanel };

export function StaffDoorsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('access.title')}>
      <DoorList />
    </Screen>
  );
}

export function OpenDoorScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);
  const Panel = PANELS[tab];
  const callsButton = (
    <IconButton
      icon="doorbell-video"
      label={t('calls.history.title')}
      onPress={() => router.push('/calls')}
    />
  );
  const historyButton = (
    <IconButton
      icon="history"
      label={t('access.history.title')}
      onPress={() => router.push('/open-history')}
    />
  );

  return (
    <Screen
      header={
        <LargeHeader
          title={t('access.title')}
          actions={
            <>
              {callsButton}
              {historyButton}
            </>
          }
        />
      }
    >
      <FixedContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`access.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      <Panel />
    </Screen>
  );
}
