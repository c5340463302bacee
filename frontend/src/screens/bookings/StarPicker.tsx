import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { STAR_VALUES } from '../../components/StarRating';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';

/** Indexed by the number of stars minus 1. */
const RATING_NAMES = ['poor', 'fair', 'good', 'great', 'excellent'] as const;

interface StarPickerProps {
  /** 0 until the user has chosen. */
  stars: number;
  onChange: (stars: number) => void;
}

export default function StarPicker({ stars, onChange }: StarPickerProps) {
  const { t } = useTranslation();

  return (
    <>
      <Row role="radiogroup" gap={spacing.tiny}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('common.stars', { count: value })}
            aria-checked={value === stars}
            onPress={() => onChange(value)}
            style={styles.star}
          >
            <Icon
              name={value <= stars ? 'star' : 'star-outline'}
              size={40}
              color={value <= stars ? 'ratingStar' : 'contentPrimary'}
            />
          </Touchable>
        ))}
      </Row>
      <AppText variant="bodyStrong">
        {t(`bookings.review.rating.${RATING_NAMES[stars - 1] ?? 'none'}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.tiny },
});
