import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import ReportSheet from '../../components/safety/ReportSheet';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../services/context';
import { formatMessagePreview } from './messagePreview';
import type { ThreadItem } from './threadItems';
import { useOutbox } from './useOutbox';

interface MessageMenuSheetProps {
  item: ThreadItem;
  onClose: () => void;
}

export default function MessageMenuSheet({ item, onClose }: MessageMenuSheetProps) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const removeEntry = useOutbox((outbox) => outbox.removeEntry);
  const [isReporting, setIsReporting] = useState(false);
  const { text, message, entry } = item;

  if (isReporting && message) {
    return (
      <ReportSheet
        title={t('safety.reportMessage')}
        targetType="message"
        targetId={message.id}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={t('chat.messageOptions')} onClose={onClose}>
      <AppText color="contentSecondary" numberOfLines={3}>
        {formatMessagePreview(t, item)}
      </AppText>
      <Column>
        {text ? (
          <ListRow
            icon="copy-outline"
            title={t('chat.copy')}
            trailing={null}
            onPress={async () => {
              await copyText(text);
              onClose();
              showToast('success', t('chat.copied'));
            }}
          />
        ) : null}
        {entry && (
          <ListRow
            icon="trash-outline"
            color="statusError"
            title={t('common.delete')}
            trailing={null}
            onPress={() => {
              removeEntry(entry.clientId);
              onClose();
            }}
          />
        )}
        {!item.isOwn && (
          <ListRow
            icon="flag-outline"
            color="statusError"
            title={t('safety.reportMessage')}
            onPress={() => setIsReporting(true)}
          />
        )}
      </Column>
    </BottomSheet>
  );
}
