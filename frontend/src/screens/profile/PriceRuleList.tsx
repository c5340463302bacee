import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../api/generated';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { listRuleDays, usePriceDayFormatter } from '../../hooks/usePriceDayFormatter';
import { formatPrice } from '../../i18n/formatters';
import { isOvernight } from '../../utils/clockTimes';
import { joinDetails } from '../../utils/text';

export default function PriceRuleList({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const formatDay = usePriceDayFormatter();

  if (room.priceRules.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('prices.hourly')} />
      <ListGroup>
        {room.priceRules.map((rule, index) => (
          <ListRow
            key={index}
            title={t(isOvernight(rule) ? 'common.overnightRange' : 'common.timeRange', {
              start: rule.startTime,
              end: rule.endTime,
            })}
            subtitle={joinDetails(...listRuleDays(rule).map(formatDay))}
            value={formatPrice(rule.hourlyHKD)}
          />
        ))}
        <ListRow title={t('prices.otherTimes')} value={formatPrice(room.hourlyHKD)} />
      </ListGroup>
    </>
  );
}
