import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import { classifyError, type PracticeErrorCode } from '../../../practice/library/errors';
import { useServices } from '../../../services/context';
import { useLibrary } from '../../../store/libraryStore';

type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'importing'; fileName: string }
  | { status: 'failed'; code: PracticeErrorCode };

/** The Import and Tuner buttons, and the state of the last import. */
export default function LibraryActions({ onImport }: { onImport: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice, haptics } = useServices();
  const importTrack = useLibrary((library) => library.importTrack);
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function importPickedFile() {
    try {
      setState({ status: 'picking' });
      const file = await practice.pickAudioFile();
      if (file) {
        setState({ status: 'importing', fileName: file.name });
        await importTrack(file);
        haptics.playSuccess();
        onImport();
      }
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', code: classifyError(error) });
      haptics.playError();
    }
  }

  return (
    <>
      <Row align="stretch" stacksOnLargeText>
        <ActionButton
          isCompact
          icon="add"
          label={t('library.import')}
          isLoading={state.status === 'picking' || state.status === 'importing'}
          onPress={importPickedFile}
          style={styles.importButton}
        />
        <ActionButton
          isCompact
          variant="tonal"
          icon="speedometer-outline"
          label={t('library.tuner')}
          onPress={() => navigation.navigate('Tuner')}
          style={styles.tunerButton}
        />
      </Row>
      {state.status === 'importing' && (
        <Notice
          tone="neutral"
          icon="hourglass-outline"
          message={t('library.importing', { name: state.fileName })}
        />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t(`library.importError.${state.code}`)}
          action={{ label: t('common.close'), onPress: () => setState({ status: 'idle' }) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  importButton: { flexGrow: 1.2 },
  tunerButton: { flexGrow: 1 },
});
