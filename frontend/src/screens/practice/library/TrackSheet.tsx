import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Column from '../../../components/Column';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListRow from '../../../components/ListRow';
import type { Track } from '../../../practice/library/track';
import { useServices } from '../../../services/context';
import { joinDetails } from '../../../utils/text';
import { describeTrack, formatSize } from './labels';
import RenameSheet from './RenameSheet';
import { useDeleteAction } from './useDeleteAction';

interface TrackSheetProps {
  track: Track;
  onClose: () => void;
}

export default function TrackSheet({ track, onClose }: TrackSheetProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const deleteAction = useDeleteAction([track.id], onClose);
  const size = formatSize(track.sizeBytes);

  if (step === 'rename') return <RenameSheet track={track} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('library.deleteTitle')}
        message={t('library.deleteMessage', { title: track.title, size })}
        action={deleteAction}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={track.title} onClose={onClose}>
      <Column>
        <AppText variant="caption" color="contentSecondary">
          {joinDetails(describeTrack(t, track), size)}
        </AppText>
        <PreviewRow path={track.sourcePath} />
        <ListRow
          icon="create-outline"
          title={t('library.rename')}
          trailing={null}
          onPress={() => setStep('rename')}
        />
        <ListRow
          icon="trash-outline"
          color="statusError"
          title={t('common.delete')}
          trailing={null}
          onPress={() => setStep('delete')}
        />
      </Column>
    </BottomSheet>
  );
}

function PreviewRow({ path }: { path: string }) {
  const { t } = useTranslation();
  const { practice } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (isPlaying) return practice.playPreview(path, () => setIsPlaying(false));
  }, [isPlaying, path, practice]);

  return (
    <ListRow
      icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
      color={isPlaying ? 'accent' : undefined}
      title={t(isPlaying ? 'library.stopPreview' : 'library.preview')}
      trailing={null}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
