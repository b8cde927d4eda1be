import type { Attendee } from '@homeward/contracts/posts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { AttendanceMeter } from './attendance';
import { usePost } from './queries';
import { useAttendees } from './staff-queries';

function AttendeeRow({ attendee }: { attendee: Attendee }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const name = attendee.displayName ?? t('accounts.unnamed');

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatAddress(attendee.address)}
      trailing={<CallButton name={name} phoneNumber={attendee.phoneNumber} />}
    />
  );
}

export function AttendeeListScreen(): ReactElement {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const post = usePost(postId).data;
  const header = post?.event && (
    <Card>
      <Text variant="title">{post.title}</Text>
      <AttendanceMeter event={post.event} />
    </Card>
  );

  return (
    <Screen title={t('posts.attendees.title')}>
      <QueryList
        query={useAttendees(postId)}
        header={header}
        renderItem={(attendee) => <AttendeeRow attendee={attendee} />}
        emptyState={
          <StateView
            icon="account-group-outline"
            title={t('posts.attendees.emptyTitle')}
            message={t('posts.attendees.emptyMessage')}
          >
            <Button
              tone="primary"
              label={t('notices.form.create')}
              onPress={() => router.push('/staff-notices/new')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
