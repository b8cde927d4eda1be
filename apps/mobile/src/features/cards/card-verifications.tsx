import type { CardVerification } from '@homeward/contracts/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { ButtonRow, Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { CARD_ICONS } from './card-row';
import { useCardVerifications, useReviewCard } from './queries';

function VerificationCard({ card }: { card: CardVerification }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const reviewCard = useReviewCard(card.id);
  const name = card.displayName ?? t('accounts.unnamed');
  const isApproving = reviewCard.variables === 'approve';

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
        {isApproving && <ErrorBanner error={reviewCard.error} />}
        <ButtonRow>
          <ConfirmedButton
            label={t('approvals.reject')}
            onConfirm={() => reviewCard.mutateAsync('reject')}
            confirmation={{
              icon: 'card-remove-outline',
              title: t('cards.verification.rejectionTitle', { name }),
              message: t('cards.verification.rejectionMessage'),
              confirmLabel: t('approvals.reject'),
            }}
          />
          <Button
            fill
            label={t('approvals.approve')}
            isLoading={isApproving && reviewCard.isPending}
            onPress={() => reviewCard.mutate('approve')}
          />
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
