import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { CardRow } from './card-row';
import { useRemoveResidentCard, useResidentCards } from './queries';

export function ResidentCardsSection({ bindingId }: { bindingId: string }): ReactElement {
  const { t } = useTranslation();
  const cardsQuery = useResidentCards(bindingId);
  const removeCard = useRemoveResidentCard();

  return (
    <Section title={t('cards.title')}>
      <ErrorBanner error={cardsQuery.error} />
      <RowGroup>
        {cardsQuery.data?.map((card) => (
          <CardRow key={card.id} card={card} removeCard={() => removeCard.mutateAsync(card.id)}>
            {!card.isAllowed && (
              <BadgeRow>
                <Badge tone="neutral" label={t('cards.turnedOff')} />
              </BadgeRow>
            )}
          </CardRow>
        ))}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('cards.fob.add')}
          onPress={() => router.push(`/residents/${bindingId}/fob`)}
        />
      </RowGroup>
    </Section>
  );
}
