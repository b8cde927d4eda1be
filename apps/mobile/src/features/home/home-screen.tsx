import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services';
import { IconButton } from '../../ui/button';
import { QueryErrorState, StaleDataBanner, useRefreshControl } from '../../ui/query-states';
import { Screen, ScrollContent } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';
import { OpenFailureArea } from '../access/open-failure-area';
import { HouseholdAlarmBanners } from '../alarms/household-alarm-banners';
import { BindingHeader } from '../bindings/binding-header';
import { useDescribeBinding } from '../bindings/binding-labels';
import { useBinding } from '../bindings/binding-selection';
import { useGrantedDoors } from '../doors/queries';
import { usePhoneEntries } from '../phones/queries';
import { HomeCareCard } from '../special-care/check-in-card';
import { FavoriteDoorCard } from './favorite-door-card';
import { HomeSummary } from './home-summary';
import { LargeTiles } from './large-tiles';
import { HomeTiles } from './tiles';

function QrCodeButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="qrcode"
      background="surface"
      label={t('qrCodes.label')}
      onPress={() => router.navigate('/doors?tab=qr')}
    />
  );
}

function TextSizeButton(): ReactElement {
  const { t } = useTranslation();
  const [isLargeText, setIsLargeText] = usePreference('isLargeText');
  return (
    <IconButton
      icon={isLargeText ? 'format-font-size-decrease' : 'format-font-size-increase'}
      background="surface"
      label={isLargeText ? t('home.standardText') : t('settings.largeText')}
      onPress={() => setIsLargeText(!isLargeText)}
    />
  );
}

/** Has its own loading and error states, so that the rest of Home never waits for the doors. */
function DoorArea({ isSimplified }: { isSimplified: boolean }): ReactElement {
  const doorsQuery = useGrantedDoors();
  if (doorsQuery.data)
    return <FavoriteDoorCard doors={doorsQuery.data} isSimplified={isSimplified} />;
  if (doorsQuery.error) return <QueryErrorState isCompact query={doorsQuery} />;
  return (
    <Skeleton>
      <SkeletonBlock height={202} borderRadius={RADII.hero} />
    </Skeleton>
  );
}

function HomeContent({ isSimplified }: { isSimplified: boolean }): ReactElement {
  return (
    <OpenFailureArea>
      <ScrollContent refreshControl={useRefreshControl()}>
        <StaleDataBanner query={useGrantedDoors()} />
        <HouseholdAlarmBanners />
        <DoorArea isSimplified={isSimplified} />
        <HomeCareCard />
        {isSimplified ? <LargeTiles /> : <HomeTiles />}
        {!isSimplified && <HomeSummary />}
      </ScrollContent>
    </OpenFailureArea>
  );
}

/** Everything that the large-text Home leaves out. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.more')}>
      <HomeContent isSimplified={false} />
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  const binding = useBinding();
  const describeBinding = useDescribeBinding();
  const [isLargeText] = usePreference('isLargeText');
  // Caches the directory, so that it is available offline before its screen has ever been opened.
  usePhoneEntries();

  return (
    <Screen
      header={
        <BindingHeader
          title={binding.compound.name}
          subtitle={describeBinding(binding)}
          actions={
            <>
              <TextSizeButton />
              {!isLargeText && <QrCodeButton />}
            </>
          }
        />
      }
    >
      <HomeContent key={binding.id} isSimplified={isLargeText} />
    </Screen>
  );
}
