import type { GrantedDoor } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { HeroCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { OPEN_STATE_ICONS, type OpenState, useDoorOpener } from '../access/use-door-opener';

function OpenStateIcon({ state, size }: { state: OpenState; size: number }): ReactElement {
  if (state === 'opening') return <Spinner size="large" color="onAccent" />;
  return <Icon name={OPEN_STATE_ICONS[state]} color="onAccent" size={size} />;
}

/** The large-text Home's door card, which is one button. */
export function CardOpenButton({ door }: { door: GrantedDoor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, label, accessibilityLabel, openDoor } = useDoorOpener(door);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={state === 'opening'}
      onPress={openDoor}
      style={styles.cardButton}
    >
      <HeroCard style={styles.cardContent}>
        <View style={[styles.roundButton, styles.cardIcon]}>
          <OpenStateIcon state={state} size={48} />
        </View>
        <Column fill align="flex-start">
          <Text variant="display" color="onHero" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
          <Text color="onHeroVariant">{door.name}</Text>
          {!door.online && <Badge tone="warning" icon="alert-circle" label={t('doors.offline')} />}
        </Column>
      </HeroCard>
    </Touchable>
  );
}

export function RoundOpenButton({ door }: { door: GrantedDoor }): ReactElement {
  const styles = useStyles();
  const { state, label, accessibilityLabel, openDoor } = useDoorOpener(door);

  return (
    <View style={styles.halo}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={state === 'opening'}
        onPress={openDoor}
        style={styles.roundButton}
      >
        <OpenStateIcon state={state} size={36} />
        <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

export function QuickOpenButton({ door }: { door: GrantedDoor }): ReactElement {
  const styles = useStyles();
  const { state, accessibilityLabel, openDoor } = useDoorOpener(door);
  const color = state === 'opened' ? 'onAccent' : 'onHero';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={state === 'opening'}
      onPress={openDoor}
      style={[styles.quickButton, state === 'opened' && styles.opened]}
    >
      {state === 'opening' && <Spinner color={color} />}
      {(state === 'opened' || state === 'failed') && (
        <Icon name={OPEN_STATE_ICONS[state]} color={color} size={16} />
      )}
      <Text variant="label" color={color} align="center" numberOfLines={2}>
        {door.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isLargeText }) => ({
  halo: { padding: 7, borderRadius: RADII.pill, backgroundColor: colors.heroContainer },
  roundButton: {
    width: isLargeText ? 112 : 92,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cardButton: { borderRadius: RADII.hero },
  cardContent: { paddingVertical: 24, flexDirection: 'row', alignItems: 'center' },
  cardIcon: { width: 92 },
  quickButton: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.heroContainer,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  opened: { backgroundColor: colors.accent },
}));
