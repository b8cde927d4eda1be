import type { PersonEntry, PersonList } from '@homeward/contracts/person-lists';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { usePersonEntries } from './queries';

const LISTS: PersonList[] = ['allow', 'block'];
const LIST_APPEARANCES = {
  allow: { icon: 'account-check-outline', tone: 'primary', addPath: '/people/allow' },
  block: { icon: 'account-cancel-outline', tone: 'error', addPath: '/people/choose-resident' },
} as const;

function PersonRow({ entry }: { entry: PersonEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Avatar
          name={entry.name}
          tone={entry.isExpired ? 'neutral' : LIST_APPEARANCES[entry.list].tone}
        />
      }
      title={entry.name}
      subtitle={entry.note}
      trailing={entry.isExpired && <Badge tone="neutral" label={t('personLists.expired')} />}
      onPress={() => router.push(`/people/${entry.id}`)}
    />
  );
}

export function PersonLists(): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<PersonList>('allow');
  const { icon, addPath } = LIST_APPEARANCES[list];

  return (
    <>
      <FixedContent>
        <SegmentedControl
          options={LISTS.map((value) => ({ value, label: t(`personLists.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      </FixedContent>
      <QueryList
        query={usePersonEntries(list)}
        header={
          <Button
            tone="primary"
            icon="plus"
            label={t(`personLists.add.${list}`)}
            onPress={() => router.push(addPath)}
          />
        }
        renderItem={(entry) => <PersonRow entry={entry} />}
        emptyState={
          <StateView
            icon={icon}
            title={t(`personLists.emptyTitles.${list}`)}
            message={t(`personLists.purposes.${list}`)}
          />
        }
      />
    </>
  );
}
