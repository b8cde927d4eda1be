import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Avatar } from './avatar';
import { HeroCard } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

interface PersonCardProps {
  name: string;
  description: string;
  action?: ReactNode;
}

export function PersonCard({
  name,
  description,
  action,
  children,
}: PropsWithChildren<PersonCardProps>): ReactElement {
  return (
    <HeroCard>
      <Row gap={12}>
        <Avatar isLarge tone="accent" name={name} />
        <Column fill>
          <Text variant="headline" color="onHero">
            {name}
          </Text>
          <Text variant="caption" color="onHeroVariant" isTabular>
            {description}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </HeroCard>
  );
}
