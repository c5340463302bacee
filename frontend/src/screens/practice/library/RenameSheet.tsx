import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonPair from '../../../components/ButtonPair';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import { MAX_TITLE_LENGTH, normalizeTitle, type Track } from '../../../practice/library/track';
import { useLibrary } from '../../../store/libraryStore';

interface RenameSheetProps {
  track: Track;
  onClose: () => void;
}

export default function RenameSheet({ track, onClose }: RenameSheetProps) {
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
    <FormSheet
      title={t('library.rename')}
      hasChanges={title !== track.title}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('common.cancel'), onPress: onClose }}
          primary={{ label: t('common.save'), onPress: saveTitle }}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('library.trackName')}
        value={title}
        error={error}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={(text) => {
          setTitle(text);
          setError(undefined);
        }}
        onSubmitEditing={saveTitle}
      />
    </FormSheet>
  );
}
