import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { ContactCandidate } from '@homeward/contracts/emergency-contacts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { Intro } from '../../ui/intro';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { ROLE_TONES } from '../bindings/binding-labels';
import { useBinding } from '../bindings/binding-selection';
import { MemberCard } from '../bindings/member-card';
import { useContactCandidates, useSetContactSelection } from './queries';

function CandidateRow({ candidate }: { candidate: ContactCandidate }): ReactElement {
  const { t } = useTranslation();
  const { id, name, role, isSelected } = candidate;
  const setSelection = useSetContactSelection(id);
  const roleName = t(`bindings.roles.${role}`);
  const phoneNumber = formatPhoneNumber(candidate.phoneNumber);

  return (
    <>
      <SwitchRow
        leading={<Avatar name={name ?? roleName} tone={ROLE_TONES[role]} />}
        title={name ?? phoneNumber}
        subtitle={joinDetails([roleName, name && phoneNumber])}
        isDisabled={setSelection.isPending}
        field={{
          value: setSelection.isPending ? setSelection.variables : isSelected,
          onChange: setSelection.mutate,
        }}
      />
      <ErrorBanner error={setSelection.error} />
    </>
  );
}

function CandidateList({ candidates }: { candidates: ContactCandidate[] }): ReactElement {
  const { t } = useTranslation();
  const { address, role } = useBinding();
  // A notification about a missed check-in names the member to call.
  const params = useLocalSearchParams();
  const member = candidates.find(({ id }) => id === params.member);

  if (candidates.length === 0) {
    return (
      <StateView
        icon="account-heart-outline"
        title={t('emergencyContacts.empty.title')}
        message={t('emergencyContacts.empty.message')}
      >
        {role === 'owner' ? (
          <Button
            icon="plus"
            label={t('household.add')}
            onPress={() => router.push('/household/new')}
          />
        ) : (
          <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
        )}
      </StateView>
    );
  }
  return (
    <>
      {member && address && (
        <MemberCard member={{ ...member, address, displayName: member.name }} />
      )}
      <Intro
        title={t('emergencyContacts.intro.title')}
        message={t('emergencyContacts.intro.message')}
      />
      <RowGroup>
        {candidates.map((candidate) => (
          <CandidateRow key={candidate.id} candidate={candidate} />
        ))}
      </RowGroup>
    </>
  );
}

export function EmergencyContactsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('emergencyContacts.title')}>
      <QueryContent query={useContactCandidates()} skeleton={<SkeletonRows rowCount={3} />}>
        {(candidates) => <CandidateList candidates={candidates} />}
      </QueryContent>
    </Screen>
  );
}
