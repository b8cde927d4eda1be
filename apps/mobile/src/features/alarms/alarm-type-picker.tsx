import { type AlarmType, alarmTypeSchema } from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ALARM_ICONS } from './alarm-labels';

interface AlarmTypePickerProps {
  value: AlarmType;
  onChange: (type: AlarmType) => void;
}

export function AlarmTypePicker({ value, onChange }: AlarmTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={t('alarms.typeQuestion')} gap={8} align="stretch">
      {alarmTypeSchema.options.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'error' : 'onSurface';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`alarms.types.${type}`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={ALARM_ICONS[type]} color={color} size={26} />
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {t(`alarms.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    alignItems: 'center',
    gap: 4,
  },
  selected: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
