import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable, { type TouchableProps } from '../../../components/Touchable';
import { colors, radii } from '../../../constants/theme';
import { isUnsent, type ThreadItem } from '../threadItems';

const TAIL_RADIUS = 4;

/** The props of the component for each kind of message. */
export interface BubbleProps {
  item: ThreadItem;
  onOpenMenu: () => void;
}

/** The shape and colour of a bubble. A long press opens its menu. */
export default function BubbleFrame({
  item,
  onOpenMenu,
  style,
  ...touchableProps
}: BubbleProps & TouchableProps) {
  const { t } = useTranslation();
  const hasMenu = Boolean(item.text || item.entry) || !item.isOwn;

  return (
    <Touchable
      onLongPress={hasMenu ? onOpenMenu : undefined}
      accessibilityActions={hasMenu ? [{ name: 'openMenu', label: t('chat.messageOptions') }] : []}
      onAccessibilityAction={onOpenMenu}
      {...touchableProps}
      style={[
        styles.bubble,
        item.isOwn ? styles.own : styles.received,
        isUnsent(item) && styles.unsent,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '75%', overflow: 'hidden', borderRadius: radii.bubble },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accent },
  received: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.backgroundCard },
  unsent: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.statusError,
    backgroundColor: colors.transparent,
  },
});
