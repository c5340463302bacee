import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import type { Peer } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import IconText from '../../components/IconText';
import ImageSourceSheet from '../../components/ImageSourceSheet';
import Row from '../../components/Row';
import { colors, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, typography } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useBusinessQuery } from '../../queries/business';
import type { OutboxEntry } from '../../store/outboxStore';
import { useOutbox } from './useOutbox';

const MAX_TEXT_LENGTH = 2000;
const MAX_IMAGE_COUNT = 6;
const INPUT_PADDING = (MIN_TOUCH_SIZE - typography.button.lineHeight) / 2;

interface ComposerProps {
  recipientId: string;
  recipient: Peer | undefined;
  inputRef: Ref<TextInput>;
}

export default function Composer({ recipientId, recipient, inputRef }: ComposerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isProvider = Boolean(useBusinessQuery().data);
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const draft = useOutbox((outbox) => outbox.draftsByRecipientId[recipientId] ?? '');
  const setDraft = useOutbox((outbox) => outbox.setDraft);
  const addEntry = useOutbox((outbox) => outbox.addEntry);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = draft.trim();
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = text.length > 0 && !isTooLong;
  const singleLineHeight = typography.button.lineHeight * fontScale + 2 * INPUT_PADDING;

  function queueMessage(content: Pick<OutboxEntry, 'text' | 'image'>) {
    addEntry({
      clientId: randomUUID(),
      recipientId,
      recipient,
      createdAtMs: Date.now(),
      ...content,
    });
  }

  function sendDraft() {
    queueMessage({ text });
    setDraft(recipientId, '');
  }

  return (
    <ActionBar>
      <Column gap={spacing.small} style={styles.content}>
        {isTooLong && <FieldError message={t('chat.tooLong', { maxLength: MAX_TEXT_LENGTH })} />}
        {!isTooLong && !isLargeText && (
          <Row justify="center">
            <IconText
              icon="shield-checkmark-outline"
              iconColor="contentTertiary"
              variant="label"
              color="contentTertiary"
            >
              {t('chat.screeningNote')}
            </IconText>
          </Row>
        )}
        <Row gap={6} align="flex-end" style={styles.controls}>
          <Row gap={0}>
            <IconButton
              icon="image-outline"
              label={t('media.addPhoto')}
              onPress={() => setIsPickerOpen(true)}
            />
            {isProvider && (
              <IconButton
                icon="pricetag-outline"
                label={t('offers.create')}
                onPress={() => navigation.navigate('OfferEditor', { userId: recipientId })}
              />
            )}
          </Row>
          <TextInput
            ref={inputRef}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            aria-label={t('chat.composerLabel')}
            placeholder={t('chat.composerPlaceholder')}
            placeholderTextColor={colors.contentTertiary}
            selectionColor={colors.accent}
            value={draft}
            onChangeText={(value) => setDraft(recipientId, value)}
            style={[styles.input, !draft && { height: singleLineHeight }]}
          />
          <IconButton
            icon="send"
            size={20}
            color={canSend ? 'onAccent' : 'contentPrimary'}
            backgroundColor={canSend ? 'accent' : 'outlineSubtle'}
            label={t('chat.send')}
            disabled={!canSend}
            onPress={sendDraft}
          />
        </Row>
      </Column>
      {isPickerOpen && (
        <ImageSourceSheet
          title={t('chat.sendPhotos')}
          maxCount={MAX_IMAGE_COUNT}
          onPick={(image) => queueMessage({ image })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -spacing.tiny },
  controls: { marginLeft: -10, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.medium,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.backgroundCard,
    color: colors.contentPrimary,
    fontSize: typography.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
