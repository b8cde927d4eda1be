import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HeroCard } from '../../ui/card';
import { IconBox } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';

const SECTIONS = [
  { name: 'account', icon: 'account-outline' },
  { name: 'access', icon: 'door-open' },
  { name: 'face', icon: 'face-recognition' },
  { name: 'bills', icon: 'receipt-text-outline' },
  { name: 'tickets', icon: 'wrench-outline' },
  { name: 'safety', icon: 'alarm-light-outline' },
  { name: 'video', icon: 'cctv' },
  { name: 'device', icon: 'cellphone-lock' },
  { name: 'rights', icon: 'scale-balance' },
] as const;

export function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <HeroCard>
          <IconBox name="shield-check-outline" tone="accent" />
          <Column gap={6}>
            <Text role="heading" variant="headline" color="onHero">
              {t('privacy.summaryTitle')}
            </Text>
            <Text color="onHeroVariant">{t('privacy.summary')}</Text>
          </Column>
        </HeroCard>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name}>
            <Row gap={12}>
              <IconBox name={icon} size={36} />
              <Text role="heading" variant="title">
                {t(`privacy.sections.${name}.title`)}
              </Text>
            </Row>
            <Text color="onSurfaceVariant">{t(`privacy.sections.${name}.body`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
