import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { usePreference } from '../../services/services';
import { IconButton } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { QueryErrorState, StaleDataBanner, useRefreshControl } from '../../ui/query-states';
import { Screen, ScrollContent } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';
import { OpenEventRow } from '../access/open-event-row';
import { OpenFailureArea } from '../access/open-failure-area';
import { useOpenEvents } from '../access/queries';
import { HouseholdAlarmBanners } from '../alarms/household-alarm-banners';
import { BindingHeader } from '../bindings/binding-header';
import { useDescribeBinding } from '../bindings/binding-labels';
import { useBinding } from '../bindings/binding-selection';
import { useGrantedDoors } from '../doors/queries';
import { HomeCareCard } from '../special-care/check-in-card';
import { FavoriteDoorCard } from './favorite-door-card';
import { LargeTiles } from './large-tiles';
import { HomeTiles } from './tiles';

const RECENT_EVENT_COUNT = 3;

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

function RecentOpens(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const events = useOpenEvents().data?.pages[0]?.items.slice(0, RECENT_EVENT_COUNT);
  if (!events?.length) return null;

  return (
    <Section title={t('access.history.recent')}>
      <RowGroup>
        {events.map((event) => (
          <OpenEventRow key={event.id} event={event} time={formatDateTime(event.occurredAt)} />
        ))}
      </RowGroup>
    </Section>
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
        {!isSimplified && <RecentOpens />}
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

  return (
    <Screen
      header={
        <BindingHeader
          title={binding.compound.name}
          subtitle={describeBinding(binding)}
          actions={<TextSizeButton />}
        />
      }
    >
      <HomeContent key={binding.id} isSimplified={isLargeText} />
    </Screen>
  );
}
