import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Card, HeroCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import { useBinding } from './binding-selection';

/** Frames a credential with the home to which it belongs. */
export function CredentialCard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { compound, address, role } = useBinding();

  return (
    <HeroCard>
      <Row gap={8}>
        <Column fill>
          <Text variant="title" color="onHero">
            {compound.name}
          </Text>
          {address && (
            <Text variant="caption" color="onHeroVariant">
              {formatAddress(address)}
            </Text>
          )}
        </Column>
        <Badge tone="hero" label={t(`bindings.roles.${role}`)} />
      </Row>
      <Card>{children}</Card>
    </HeroCard>
  );
}

export function CredentialCardSkeleton(): ReactElement {
  return <SkeletonBlock height={300} borderRadius={RADII.hero} />;
}
