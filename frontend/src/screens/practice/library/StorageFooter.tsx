import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import { spacing } from '../../../constants/theme';
import type { Track } from '../../../practice/library/track';
import { calculateSum } from '../../../practice/statistics';
import { useServices } from '../../../services/context';
import { formatSize } from './labels';

export default function StorageFooter({ tracks }: { tracks: Track[] }) {
  const { t } = useTranslation();
  const { LibraryFooter } = useServices();
  const size = formatSize(calculateSum(tracks.map(({ sizeBytes }) => sizeBytes)));

  return (
    <Column align="center" gap={spacing.tiny} style={styles.footer}>
      <AppText variant="label" color="contentSecondary" align="center">
        {tracks.length > 0
          ? t('library.storageUsed', { count: tracks.length, size })
          : t('library.sourceHint')}
      </AppText>
      <AppText variant="label" color="contentTertiary" align="center">
        {t('library.formats')}
      </AppText>
      {LibraryFooter && <LibraryFooter />}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.medium },
});
