import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import { isUnsent } from '../threadItems';
import BubbleFrame, { type BubbleProps } from './BubbleFrame';

export default function TextBubble({ item, onOpenMenu }: BubbleProps) {
  const ownTextColor = isUnsent(item) ? 'contentSecondary' : 'onAccent';

  return (
    <BubbleFrame item={item} onOpenMenu={onOpenMenu} style={styles.bubble}>
      <AppText color={item.isOwn ? ownTextColor : 'contentPrimary'}>{item.text}</AppText>
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 10 },
});
