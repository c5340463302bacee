import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '../constants/theme';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

export const APP_BAR_HEIGHT = 52;

interface AppBarProps {
  title?: ReactNode;
  /** Replaces the back button. Null leaves its space empty. */
  leading?: ReactNode;
  trailing?: ReactNode;
  backIcon?: 'chevron-back' | 'close';
}

export default function AppBar({
  title,
  leading,
  trailing,
  backIcon = 'chevron-back',
}: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backLabel = t(backIcon === 'close' ? 'common.close' : 'common.back');

  return (
    <Row style={[styles.bar, { marginTop: insets.top }]}>
      <View style={styles.side}>
        {leading === undefined ? (
          <IconButton icon={backIcon} label={backLabel} onPress={navigation.goBack} />
        ) : (
          leading
        )}
      </View>
      <Column grows align="center">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </Column>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: APP_BAR_HEIGHT, paddingHorizontal: 6 },
  side: { minWidth: MIN_TOUCH_SIZE },
});
