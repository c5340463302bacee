import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ButtonPair from '../../../components/ButtonPair';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import TextField from '../../../components/TextField';
import { MAX_TITLE_LENGTH, normalizeTitle, type Track } from '../../../practice/library/track';
import { useServices } from '../../../services/context';
import { useLibrary } from '../../../store/libraryStore';
import { joinDetails } from '../../../utils/text';
import { describeTrack, formatSize } from './labels';
import { useDeleteAction } from './useDeleteAction';

interface TrackSheetProps {
  track: Track;
  onClose: () => void;
}

/** One sheet with three steps, because iOS cannot open a modal while another is closing. */
export default function TrackSheet({ track, onClose }: TrackSheetProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const titles = {
    options: track.title,
    rename: t('library.rename'),
    delete: t('library.deleteTitle'),
  };

  return (
    <BottomSheet title={titles[step]} onClose={onClose}>
      {step === 'options' && (
        <Column>
          <AppText variant="caption" color="contentSecondary">
            {joinDetails(describeTrack(t, track), formatSize(track.sizeBytes))}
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
      )}
      {step === 'rename' && <RenameForm track={track} onClose={onClose} />}
      {step === 'delete' && <DeleteConfirmation track={track} onClose={onClose} />}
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

function RenameForm({ track, onClose }: TrackSheetProps) {
  const { t } = useTranslation();
  const renameTrack = useLibrary((library) => library.renameTrack);
  const [title, setTitle] = useState(track.title);
  const [error, setError] = useState<string>();

  function saveTitle() {
    if (!normalizeTitle(title)) {
      setError(t('common.required'));
      return;
    }
    try {
      renameTrack(track.id, title);
      onClose();
    } catch {
      setError(t('library.saveFailed'));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('library.trackName')}
        value={title}
        error={error}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      <ButtonPair
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        primary={{ label: t('common.save'), onPress: saveTitle }}
      />
    </>
  );
}

function DeleteConfirmation({ track, onClose }: TrackSheetProps) {
  const { t } = useTranslation();
  const deleteAction = useDeleteAction([track.id], onClose);

  return (
    <>
      <AppText color="contentSecondary">
        {t('library.deleteMessage', { title: track.title, size: formatSize(track.sizeBytes) })}
      </AppText>
      <ButtonPair
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        primary={deleteAction}
      />
    </>
  );
}
