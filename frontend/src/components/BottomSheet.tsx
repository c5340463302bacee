import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const SLIDE_DISTANCE = 240;

interface BottomSheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted, so its content starts with fresh state each time. */
export default function BottomSheet({ title, onClose, children, footer }: BottomSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.small;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: 250 })), [offset]);

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom }, slideStyle]}
        >
          <View style={styles.handle} />
          {title ? (
            <Row style={styles.header}>
              <AppText role="heading" variant="title" grows>
                {title}
              </AppText>
              <IconButton
                icon="close"
                color="contentSecondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          ) : null}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.backgroundCard,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.small,
    borderRadius: radii.full,
    backgroundColor: colors.outlineControl,
  },
  header: { paddingLeft: spacing.large, paddingRight: spacing.small },
  content: {
    gap: spacing.compact,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
});
