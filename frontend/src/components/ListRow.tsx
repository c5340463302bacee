import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../constants/theme';
import AppText from './AppText';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import SelectionMark from './SelectionMark';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short current value, shown before the chevron. */
  value?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron. Null removes it. */
  trailing?: ReactNode;
  /** A tag or a text button. Unlike trailing, it moves below the title when text is large. */
  accessory?: ReactNode;
  /** When set, the row is a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  color,
  leading,
  trailing,
  accessory,
  isSelected,
  disabled,
  onPress,
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !isRadio && trailing === undefined;
  const content = (
    <Row gap={spacing.compact} style={styles.row}>
      {leading}
      {icon && <Icon name={icon} size={22} color={color} />}
      <Row gap={0} stacksOnLargeText style={styles.texts}>
        <Column grows>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="contentSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {value ? <AppText color="contentSecondary">{value}</AppText> : null}
        {accessory ? <Row>{accessory}</Row> : null}
      </Row>
      {trailing}
      {isRadio && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="contentTertiary" />}
    </Row>
  );

  return onPress ? (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1, columnGap: spacing.compact },
});
