import type { AccessCard } from '@homeward/contracts/cards';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { SkeletonRows } from '../../ui/skeleton';
import { useBinding } from '../bindings/binding-selection';
import { FaceEntryLink } from '../faces/face-entry-link';
import { OwnHealthCodeCard } from '../health-codes/health-code-cards';
import { CARD_ICONS, CardRow } from './card-row';
import { useOwnCards, useRemoveOwnCard, useSetCardAllowed } from './queries';

function OwnCard({ card }: { card: AccessCard }): ReactElement {
  const { t } = useTranslation();
  const setAllowed = useSetCardAllowed(card.id);
  const removeCard = useRemoveOwnCard(card.id);

  return (
    <>
      <RowGroup>
        <CardRow card={card} removeCard={removeCard.mutateAsync} />
        <SwitchRow
          title={t(`cards.allow.${card.kind}`)}
          isDisabled={setAllowed.isPending}
          field={{
            value: setAllowed.isPending ? setAllowed.variables : card.isAllowed,
            onChange: setAllowed.mutate,
          }}
        />
      </RowGroup>
      <ErrorBanner error={setAllowed.error} />
    </>
  );
}

export function CardsPanel(): ReactElement {
  const { t } = useTranslation();
  const binding = useBinding();
  return (
    <QueryContent query={useOwnCards()} skeleton={<SkeletonRows rowCount={2} />}>
      {(cards) => (
        <>
          <OwnHealthCodeCard />
          {!cards.some((card) => card.kind === 'idCard') && (
            <RowGroup>
              <ListRow
                icon={CARD_ICONS.idCard}
                tone="info"
                title={t('cards.idCard.add')}
                subtitle={t('cards.idCard.addHint')}
                onPress={() => router.push('/id-card')}
              />
            </RowGroup>
          )}
          {cards.map((card) => (
            <OwnCard key={card.id} card={card} />
          ))}
          <FaceEntryLink binding={binding} />
        </>
      )}
    </QueryContent>
  );
}
