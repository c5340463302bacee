import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import Row from './Row';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export default function StarRating({ stars }: { stars: number }) {
  const { t } = useTranslation();

  return (
    <Row gap={2} accessible role="img" aria-label={t('common.stars', { count: stars })}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name="star"
          size={13}
          color={value <= stars ? 'ratingStar' : 'outlineSubtle'}
        />
      ))}
    </Row>
  );
}
