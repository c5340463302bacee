import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ChipField from '../../../components/form/ChipField';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { getShortestSessionMin, type OwnOffering } from '../ownOfferings';

const COMMON_SLOT_MINUTES = [15, 30, 45, 60, 90, 120];

interface OfferingSelectorProps {
  offerings: OwnOffering[];
  offering: OwnOffering;
  slotMin: number;
  onSelectOffering: (offeringId: string) => void;
  onChangeSlotMin: (slotMin: number) => void;
}

/** Shows whose calendar is being edited, and expands to change that or the step between starts. */
export default function OfferingSelector({
  offerings,
  offering,
  slotMin,
  onSelectOffering,
  onChangeSlotMin,
}: OfferingSelectorProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);
  const slotOptions = new Set([...COMMON_SLOT_MINUTES, slotMin, getShortestSessionMin(offering)]);
  const slotLength = (
    <AppText variant="caption" color="contentSecondary">
      {t('calendar.slotLength', { slotMin })}
    </AppText>
  );

  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.summary}>
          <Icon name="pricetags-outline" size={18} color="accent" />
          <Column grows>
            <AppText variant="bodyStrong">{offering.name}</AppText>
            {isNarrow && slotLength}
          </Column>
          {!isNarrow && slotLength}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap={spacing.compact} style={styles.options}>
          <Column role="radiogroup">
            <Divider />
            {offerings.map(({ id, name, hasHours }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={hasHours ? undefined : t('offerings.noHours')}
                isSelected={id === offering.id}
                onPress={() => (id === offering.id ? setIsExpanded(false) : onSelectOffering(id))}
              />
            ))}
            <Divider />
          </Column>
          <ChipField
            label={t('calendar.slotStep')}
            options={[...slotOptions].sort((first, second) => first - second)}
            formatOption={formatDuration}
            value={slotMin}
            onChange={onChangeSlotMin}
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
  },
  options: { paddingHorizontal: spacing.compact, paddingBottom: spacing.compact },
});
