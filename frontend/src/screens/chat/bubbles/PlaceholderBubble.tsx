import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconText from '../../../components/IconText';
import { colors, radii } from '../../../constants/theme';
import { formatMessagePreview } from '../messagePreview';
import type { BubbleProps } from './BubbleFrame';

/** Replaces a message whose content cannot be shown. */
export default function PlaceholderBubble({ item }: BubbleProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.bubble}>
      <IconText icon="ban-outline" iconColor="contentTertiary" color="contentTertiary">
        {formatMessagePreview(t, item)}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '75%',
    padding: 10,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
  },
});
