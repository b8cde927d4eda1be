import type { CareFlag } from '@homeward/contracts/special-care';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup, Section } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { Hint } from '../../ui/form/field-frame';
import { Intro } from '../../ui/intro';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { ButtonRow, Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { CallPropertyButton } from '../bindings/call-property-button';
import { EmergencyContactsRow } from '../emergency-contacts/emergency-contacts-row';
import { CheckInCard } from './check-in-card';
import { PauseRow } from './pause-row';
import { useOwnCare, useSetCareConsent } from './resident-queries';

function CareTerms({ careFlag }: { careFlag: CareFlag }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="run-fast"
          title={t('specialCare.terms.priority')}
          subtitle={t('specialCare.terms.priorityDetails')}
        />
        <ListRow
          icon="home-heart"
          title={t('specialCare.terms.visit')}
          subtitle={t('specialCare.terms.visitDetails', { hours: careFlag.checkPeriodHours })}
        />
      </RowGroup>
      <Section title={t('specialCare.note')}>
        <Card>
          <Text>{careFlag.note}</Text>
        </Card>
        <Hint text={t('specialCare.terms.privacy')} />
      </Section>
    </>
  );
}

function ActiveCare({ careFlag }: { careFlag: CareFlag }): ReactElement {
  const { t } = useTranslation();
  const setConsent = useSetCareConsent();
  return (
    <>
      <CheckInCard careFlag={careFlag} />
      <RowGroup>
        <PauseRow careFlag={careFlag} />
        <EmergencyContactsRow />
      </RowGroup>
      <CareTerms careFlag={careFlag} />
      <ConfirmedButton
        label={t('specialCare.withdrawal.action')}
        confirmation={{
          title: t('specialCare.withdrawal.title'),
          message: t('specialCare.withdrawal.message'),
          confirmLabel: t('specialCare.withdrawal.action'),
        }}
        onConfirm={() => setConsent.mutateAsync(false)}
      />
    </>
  );
}

function ConsentButtons({ canDecline }: { canDecline: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setConsent, error, isPending, variables: isGranted } = useSetCareConsent();
  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        {canDecline && (
          <Button
            tone="neutral"
            label={t('specialCare.offer.decline')}
            isLoading={isPending && !isGranted}
            onPress={() => setConsent(false)}
          />
        )}
        <Button
          fill
          label={t('specialCare.offer.agree')}
          isLoading={isPending && isGranted}
          onPress={() => setConsent(true)}
        />
      </ButtonRow>
    </>
  );
}

function OwnCare({ careFlag }: { careFlag: CareFlag | null }): ReactElement {
  const { t } = useTranslation();
  if (!careFlag) {
    return (
      <StateView
        icon="hand-heart-outline"
        title={t('specialCare.none.title')}
        message={t('specialCare.none.message')}
      >
        <CallPropertyButton />
      </StateView>
    );
  }
  if (careFlag.status === 'active') return <ActiveCare careFlag={careFlag} />;
  return (
    <>
      <Intro
        title={
          careFlag.status === 'requested'
            ? t('specialCare.offer.title')
            : t('specialCare.none.title')
        }
        message={t('specialCare.offer.message')}
      />
      <CareTerms careFlag={careFlag} />
    </>
  );
}

export function OwnCareScreen(): ReactElement {
  const { t } = useTranslation();
  const careQuery = useOwnCare();
  const status = careQuery.data?.careFlag?.status;
  const needsConsent = status === 'requested' || status === 'declined';

  return (
    <Screen
      title={t('specialCare.title')}
      footer={needsConsent && <ConsentButtons canDecline={status === 'requested'} />}
    >
      <QueryContent query={careQuery}>
        {({ careFlag }) => <OwnCare careFlag={careFlag} />}
      </QueryContent>
    </Screen>
  );
}
