import type { PhoneEntry } from '@homeward/contracts/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { HeroCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDialer } from '../../ui/use-dialer';
import { useBinding, useCallProperty } from '../bindings/binding-selection';
import { EmergencyNumbers } from './emergency-numbers';
import { getRowContent, PhoneEntryList } from './phone-entry-list';

/** These need no request, so they show in every state of the list. */
function EssentialNumbers(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const { propertyPhoneNumber } = useBinding().compound;

  return (
    <>
      <HeroCard>
        <Row gap={12}>
          <Column fill gap={2}>
            <Text variant="label" color="onHeroVariant">
              {t('phones.propertyOffice')}
            </Text>
            <Text variant={isLargeText ? 'title' : 'headline'} color="onHero" isTabular>
              {propertyPhoneNumber}
            </Text>
          </Column>
          <IconButton
            icon="phone"
            color="onAccent"
            background="accent"
            label={t('common.callProperty')}
            onPress={useCallProperty()}
          />
        </Row>
      </HeroCard>
      <EmergencyNumbers />
    </>
  );
}

function PhoneEntryRow({ entry }: { entry: PhoneEntry }): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();

  return (
    <Touchable
      aria-label={`${t('common.callPerson', { name: entry.label })}, ${entry.phoneNumber}`}
      onPress={() => dialNumber(entry.phoneNumber)}
    >
      <ListRow {...getRowContent(entry)} trailing={<Icon name="phone" color="primary" />} />
    </Touchable>
  );
}

export function PhoneDirectoryScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('phones.title')}>
      <PhoneEntryList
        header={<EssentialNumbers />}
        renderItem={(entry) => <PhoneEntryRow entry={entry} />}
      />
    </Screen>
  );
}
