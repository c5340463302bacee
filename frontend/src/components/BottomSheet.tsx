import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useKeyboard';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const SLIDE_DISTANCE = 240;
const CLOSING_DRAG_DISTANCE = 80;
const CLOSING_DRAG_VELOCITY = 800;

export interface BottomSheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted, so its content starts with fresh state each time. */
export default function BottomSheet({ title, onClose, children, footer }: BottomSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.small;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: 250 })), [offset]);

  // The sheet always slides back, because onClose may leave it open.
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.small)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0));
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <AppModal transparent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom }, slideStyle]}
        >
          <GestureDetector gesture={drag}>
            <View>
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
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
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
