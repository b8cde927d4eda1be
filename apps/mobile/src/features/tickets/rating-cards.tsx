import { MAX_RATING } from '@homeward/contracts/tickets';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size?: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'ratingStar' : 'outline'}
      size={size}
    />
  );
}

interface RatingInputProps {
  /** 0 before a star is chosen. */
  value: number;
  onChange: (rating: number) => void;
}

export function RatingInputCard({
  value,
  onChange,
  children,
}: PropsWithChildren<RatingInputProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card>
      <Column align="center" gap={4}>
        <Text role="heading" variant="title" align="center">
          {t('tickets.rating.question')}
        </Text>
        <Row role="radiogroup" aria-label={t('tickets.rating.title')} style={styles.stars}>
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('tickets.rating.stars', { rating })}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.starButton}
            >
              <Star isFilled={rating <= value} size={40} />
            </Touchable>
          ))}
        </Row>
        <Text variant="caption" align="center">
          {t('tickets.rating.hint')}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

export function RatingCard({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('tickets.rating.title')}</Text>
        <Row accessible role="img" aria-label={t('tickets.rating.stars', { rating })} gap={2}>
          {RATINGS.map((starRating) => (
            <Star key={starRating} isFilled={starRating <= rating} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  stars: { maxWidth: '100%' },
  starButton: {
    width: sizes.control,
    height: sizes.control,
    flexShrink: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
