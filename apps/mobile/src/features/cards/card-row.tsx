import type { AccessCard } from '@homeward/contracts/cards';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';

export const CARD_ICONS = {
  idCard: 'card-account-details-outline',
  fob: 'contactless-payment-circle-outline',
} as const;

interface CardRowProps {
  card: AccessCard;
  removeCard: () => Promise<unknown>;
}

export function CardRow({
  card,
  removeCard,
  children,
}: PropsWithChildren<CardRowProps>): ReactElement {
  const { t } = useTranslation();
  const characters = card.lastFourCharacters;

  return (
    <ListRow
      icon={CARD_ICONS[card.kind]}
      tone="info"
      title={t(`cards.kinds.${card.kind}`)}
      subtitle={t('cards.endsWith', { characters })}
      trailing={
        <ConfirmedButton
          isCompact
          label={t('cards.remove.action')}
          accessibilityLabel={t('cards.remove.label', { characters })}
          onConfirm={removeCard}
          successMessage={t('cards.remove.done')}
          confirmation={{
            icon: 'card-remove-outline',
            title: t('cards.remove.title'),
            message: t('cards.remove.message'),
            confirmLabel: t('cards.remove.action'),
          }}
        />
      }
    >
      {!card.isVerified && (
        <BadgeRow>
          <Badge tone="warning" label={t('cards.unverified')} />
        </BadgeRow>
      )}
      {children}
    </ListRow>
  );
}
