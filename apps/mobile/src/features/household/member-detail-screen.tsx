import type { HouseholdMemberDetail } from '@homeward/contracts/household';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { MemberAccessDetails, MemberStatusActions } from '../bindings/member-access';
import { MemberCard } from '../bindings/member-card';
import { LivesHereField } from './lives-here-field';
import { useChangeMemberStatus, useMember, useSetLivesInResidence } from './queries';

function MemberDetails({ member }: { member: HouseholdMemberDetail }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeMemberStatus(member.id);
  const setOccupancy = useSetLivesInResidence();

  return (
    <>
      <MemberCard member={member} />
      <MemberAccessDetails member={member} doorNames={member.doors.map((door) => door.name)} />
      {member.role === 'owner' && (
        <LivesHereField
          field={{
            value: setOccupancy.isPending ? setOccupancy.variables : member.livesInResidence,
            onChange: setOccupancy.mutate,
          }}
        />
      )}
      <ErrorBanner error={setOccupancy.error} />
      {member.canManage && (
        <MemberStatusActions
          member={member}
          name={member.displayName ?? t('accounts.unnamed')}
          changeStatus={changeStatus.mutateAsync}
        />
      )}
    </>
  );
}

export function MemberDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const memberQuery = useMember(memberId);
  const visibleMember = useVisibleData(memberQuery);
  const editButton = (
    <Button
      icon="pencil-outline"
      label={visibleMember?.status === 'expired' ? t('household.renew') : t('household.edit')}
      onPress={() => router.push(`/household/${memberId}/edit`)}
    />
  );

  return (
    <Screen title={t('household.memberTitle')} footer={visibleMember?.canManage && editButton}>
      <QueryContent query={memberQuery}>
        {(member) => <MemberDetails member={member} />}
      </QueryContent>
    </Screen>
  );
}
