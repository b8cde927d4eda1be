import type { CardDecision, CardVerification } from '@homeward/contracts/cards';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { ButtonRow, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { CARD_ICONS } from './card-row';
import { useCardVerificationCount, useCardVerifications, useReviewCard } from './queries';

function VerificationCard({ card }: { card: CardVerification }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const reviewCard = useReviewCard(card.id);
  const name = card.displayName ?? t('accounts.unnamed');

  function getButtonProps(decision: CardDecision): ButtonProps {
    return {
      label: t(`approvals.${decision}`),
      isLoading: reviewCard.isPending && reviewCard.variables === decision,
      onPress: () => reviewCard.mutate(decision),
    };
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} tone="info" />}
        title={name}
        subtitle={formatAddress(card.address)}
        trailing={
          <Badge tone="info" label={t('cards.endsWith', { characters: card.lastFourCharacters })} />
        }
      />
      <Card>
        <ErrorBanner error={reviewCard.error} />
        <ButtonRow>
          <Button tone="error" {...getButtonProps('reject')} />
          <Button fill {...getButtonProps('approve')} />
        </ButtonRow>
      </Card>
    </RowGroup>
  );
}

export function CardVerificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('cards.verification.title')}>
      <QueryList
        query={useCardVerifications()}
        layout="cards"
        header={
          <Banner tone="info" icon="information-outline" message={t('cards.verification.hint')} />
        }
        renderItem={(card) => <VerificationCard key={card.id} card={card} />}
        emptyState={
          <StateView
            icon={CARD_ICONS.idCard}
            title={t('cards.verification.emptyTitle')}
            message={t('cards.verification.emptyMessage')}
          >
            <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
          </StateView>
        }
      />
    </Screen>
  );
}

export function CardVerificationsLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={CARD_ICONS.idCard}
        tone="info"
        title={t('cards.verification.title')}
        trailing={<Badge tone="info" label={String(useCardVerificationCount())} />}
        onPress={() => router.push('/card-verifications')}
      />
    </RowGroup>
  );
}
