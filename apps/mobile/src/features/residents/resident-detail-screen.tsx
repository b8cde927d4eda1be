import type { ResidentDetail } from '@homeward/contracts/residents';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { MemberAccessDetails, MemberStatusActions } from '../bindings/member-access';
import { MemberCard } from '../bindings/member-card';
import { ResidentCardsSection } from '../cards/resident-cards-section';
import { useCompoundDoors } from '../doors/queries';
import { ResidentHealthCodeCard } from '../health-codes/health-code-cards';
import { useChangeResidentStatus, useResident } from './queries';

function ResidentDetails({ resident }: { resident: ResidentDetail }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeResidentStatus(resident.id);
  const { doorIds, ownerDoorIds } = resident;
  const doors = useCompoundDoors().data?.filter(
    ({ id }) => doorIds.includes(id) && (ownerDoorIds ?? doorIds).includes(id),
  );

  return (
    <>
      <MemberCard member={resident} />
      <MemberAccessDetails member={resident} doorNames={doors?.map((door) => door.name)} />
      <ResidentHealthCodeCard bindingId={resident.id} />
      <ResidentCardsSection bindingId={resident.id} />
      <MemberStatusActions
        member={resident}
        name={resident.displayName ?? t('accounts.unnamed')}
        changeStatus={changeStatus.mutateAsync}
      />
    </>
  );
}

export function ResidentDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const residentQuery = useResident(bindingId);
  const editButton = (
    <Button
      icon="pencil-outline"
      label={t('residents.editTitle')}
      onPress={() => router.push(`/residents/${bindingId}/edit`)}
    />
  );

  return (
    <Screen title={t('residents.title')} footer={useVisibleData(residentQuery) && editButton}>
      <QueryContent query={residentQuery}>
        {(resident) => <ResidentDetails resident={resident} />}
      </QueryContent>
    </Screen>
  );
}
