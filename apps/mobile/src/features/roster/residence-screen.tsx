import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { Resident } from '@homeward/contracts/residents';
import {
  formatFloorArea,
  type ResidenceDetail,
  type RosterOwner,
} from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { BindingStatusBadge, ROLE_TONES } from '../bindings/binding-labels';
import { ResidenceHero } from './residence-hero';
import { useRouteResidence } from './residence-queries';

function OwnerRow({ owner: { name, phoneNumber } }: { owner: RosterOwner }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} tone="neutral" />}
      title={name}
      subtitle={phoneNumber ? formatPhoneNumber(phoneNumber) : t('roster.owners.noPhoneNumber')}
      trailing={phoneNumber !== null && <CallButton name={name} phoneNumber={phoneNumber} />}
    />
  );
}

function MemberRow({ member }: { member: Resident }): ReactElement {
  const { t } = useTranslation();
  const { id, role, status, phoneNumber } = member;
  const name = member.displayName ?? t('accounts.unnamed');
  return (
    <ListRow
      leading={<Avatar name={name} tone={ROLE_TONES[role]} />}
      title={name}
      subtitle={`${t(`bindings.roles.${role}`)} · ${formatPhoneNumber(phoneNumber)}`}
      trailing={status !== 'active' && <BindingStatusBadge status={status} />}
      onPress={() => router.push(`/residents/${id}`)}
    />
  );
}

function ResidenceActions({
  residence: { id, members },
}: {
  residence: ResidenceDetail;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('roster.residence.actions')}>
      <RowGroup>
        <ListRow
          icon="receipt-text-outline"
          tone="info"
          title={t('bills.title')}
          subtitle={t('roster.residence.billsHint')}
          onPress={() => router.push(`/roster/${id}/bills`)}
        />
        <ListRow
          icon="account-plus-outline"
          title={t('roster.addResident.title')}
          subtitle={t('roster.addResident.hint')}
          onPress={() => router.push(`/roster/${id}/add-resident`)}
        />
        {members.length > 0 && (
          <ListRow
            icon="truck-outline"
            tone="warning"
            title={t('roster.moveOut.title')}
            subtitle={t('roster.moveOut.hint')}
            onPress={() => router.push(`/roster/${id}/move-out`)}
          />
        )}
        <ListRow
          icon="home-switch-outline"
          tone="warning"
          title={t('roster.sale.title')}
          subtitle={t('roster.sale.hint')}
          onPress={() => router.push(`/roster/${id}/sale`)}
        />
      </RowGroup>
    </Section>
  );
}

function ResidenceDetails({ residence }: { residence: ResidenceDetail }): ReactElement {
  const { t } = useTranslation();
  const { address, floorAreaHundredths, owners, members } = residence;

  return (
    <>
      <ResidenceHero
        address={address}
        caption={
          floorAreaHundredths
            ? t('roster.squareMeters', { area: formatFloorArea(floorAreaHundredths) })
            : t('roster.residence.noFloorArea')
        }
      />
      <Section title={t('roster.owners.title')}>
        <RowGroup>
          {owners.map((owner, index) => (
            <OwnerRow key={index} owner={owner} />
          ))}
          {owners.length === 0 && (
            <ListRow
              icon="account-question-outline"
              tone="neutral"
              title={t('roster.owners.none')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('roster.residence.members')}>
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
          {members.length === 0 && (
            <ListRow icon="key-outline" tone="neutral" title={t('roster.residence.noMembers')} />
          )}
        </RowGroup>
      </Section>
      <ResidenceActions residence={residence} />
    </>
  );
}

export function ResidenceScreen(): ReactElement {
  const { t } = useTranslation();
  const residenceQuery = useRouteResidence();
  const visibleResidence = useVisibleData(residenceQuery);
  const editButton = visibleResidence && (
    <Button
      icon="pencil-outline"
      label={t('roster.residence.edit')}
      onPress={() => router.push(`/roster/${visibleResidence.id}/edit`)}
    />
  );

  return (
    <Screen title={t('roster.residence.title')} footer={editButton}>
      <QueryContent query={residenceQuery}>
        {(residence) => <ResidenceDetails residence={residence} />}
      </QueryContent>
    </Screen>
  );
}
