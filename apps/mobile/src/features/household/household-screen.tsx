import type { HouseholdMember } from '@homeward/contracts/household';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { HeroCard, RowGroup } from '../../ui/card';
import { Hint } from '../../ui/form/field-frame';
import { IconBox } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { BindingStatusBadge, ROLE_TONES } from '../bindings/binding-labels';
import { useBinding } from '../bindings/binding-selection';
import { useMembers } from './queries';

function ResidenceCard({ memberCount }: { memberCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { address, compound } = useBinding();
  return (
    <HeroCard>
      <Row gap={12}>
        <IconBox name="home-heart" tone="accent" size={56} />
        <Column fill>
          <Text variant="title" color="onHero">
            {address && formatAddress(address)}
          </Text>
          <Text
            variant="caption"
            color="onHeroVariant"
          >{`${compound.name} · ${t('household.memberCount', { count: memberCount })}`}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function MemberRow({ member }: { member: HouseholdMember }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const isSelf = member.id === useBinding().id;
  const name = member.displayName ?? t('accounts.unnamed');
  const details = [
    isSelf && t('household.me'),
    t(`bindings.roles.${member.role}`),
    member.endDate && t('household.until', { date: formatCalendarDate(member.endDate) }),
  ];

  return (
    <ListRow
      leading={<Avatar name={name} tone={ROLE_TONES[member.role]} />}
      title={name}
      subtitle={joinDetails(details)}
      trailing={member.status !== 'active' && <BindingStatusBadge status={member.status} />}
      onPress={
        isSelf || member.canManage ? () => router.push(`/household/${member.id}`) : undefined
      }
    />
  );
}

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useBinding().role === 'owner';
  const addButton = (
    <Button icon="plus" label={t('household.add')} onPress={() => router.push('/household/new')} />
  );

  return (
    <Screen title={t('household.title')} footer={isOwner && addButton}>
      <QueryContent query={useMembers()}>
        {(members) => (
          <>
            <ResidenceCard memberCount={members.length} />
            <RowGroup>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
            {!isOwner && <Hint text={t('household.readOnly')} />}
            {isOwner && members.length === 1 && (
              <StateView
                icon="account-group-outline"
                title={t('household.empty.title')}
                message={t('household.empty.message')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
