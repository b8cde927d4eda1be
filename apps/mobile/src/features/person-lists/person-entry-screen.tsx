import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { PersonEntryDetail } from '@homeward/contracts/person-lists';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Card, RowGroup, Section } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { DetailRow } from '../../ui/list-row';
import { PersonCard } from '../../ui/person-card';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FaceGallery } from '../faces/face-gallery';
import { SharePassButton } from '../visitor-passes/share-pass-button';
import { PhotoOnlyBanner } from './photo-only-banner';
import { usePersonEntry, useRemovePersonEntry } from './queries';
import { useEntryPhotos } from './use-entry-photos';

function EntryDetails({ entry }: { entry: PersonEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDay, formatList } = useFormat();
  const { list, phoneNumber, cardLastFourCharacters: characters, startDate, endDate } = entry;
  const photos = useEntryPhotos({ entryId: entry.id, photoId: entry.photoId });

  return (
    <>
      <PersonCard
        name={entry.name}
        description={t(`personLists.lists.${list}`)}
        action={entry.isExpired && <Badge tone="hero" label={t('personLists.expired')} />}
      />
      <Section title={t(`personLists.notes.${list}`)}>
        <Card>
          <Text>{entry.note}</Text>
        </Card>
      </Section>
      {list === 'block' && phoneNumber === null && characters === null && <PhotoOnlyBanner />}
      {photos.length > 0 && <FaceGallery photos={photos} />}
      <RowGroup>
        {phoneNumber !== null && (
          <DetailRow label={t('common.phoneNumber')} value={formatPhoneNumber(phoneNumber)} />
        )}
        {characters !== null && (
          <DetailRow label={t('personLists.card')} value={t('cards.endsWith', { characters })} />
        )}
        {list === 'allow' && (
          <DetailRow
            label={t('bindings.terms.doors')}
            value={formatList(entry.doors.map((door) => door.name))}
          />
        )}
        {startDate !== null && (
          <DetailRow label={t('personLists.startDate')} value={formatCalendarDate(startDate)} />
        )}
        <DetailRow
          label={t('personLists.endDate')}
          value={endDate ? formatCalendarDate(endDate) : t('personLists.noEndDate')}
        />
        <DetailRow
          label={t('personLists.author')}
          value={joinDetails([entry.authorName, formatDay(entry.createdAt)])}
        />
      </RowGroup>
    </>
  );
}

function EntryActions({ entry }: { entry: PersonEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const removeEntry = useRemovePersonEntry(entry.id);
  return (
    <ButtonRow>
      <ConfirmedButton
        fill={entry.passUrl === null}
        label={t('personLists.remove.action')}
        onConfirm={() => removeEntry.mutateAsync().then(navigateBack)}
        successMessage={t('personLists.remove.done')}
        confirmation={{
          icon: 'account-remove-outline',
          title: t('personLists.remove.title', { name: entry.name }),
          message: t(`personLists.remove.${entry.list}`),
          confirmLabel: t('personLists.remove.action'),
        }}
      />
      {entry.passUrl !== null && (
        <SharePassButton url={entry.passUrl} label={t('personLists.sharePass')} />
      )}
    </ButtonRow>
  );
}

export function PersonEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = usePersonEntry(entryId);
  const visibleEntry = useVisibleData(entryQuery);
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => router.push(`/people/${entryId}/edit`)}
    />
  );

  return (
    <Screen
      title={t('personLists.title')}
      actions={visibleEntry?.list === 'allow' && editButton}
      footer={visibleEntry && <EntryActions entry={visibleEntry} />}
    >
      <QueryContent query={entryQuery}>{(entry) => <EntryDetails entry={entry} />}</QueryContent>
    </Screen>
  );
}
