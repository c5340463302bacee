import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import StateView from '../../../components/StateView';
import { createLeadSheet } from '../../../practice/export/leadSheet';
import { createMusicXml } from '../../../practice/export/musicXml';
import { createFileName, type Score } from '../../../practice/export/score';
import { useServices } from '../../../services/context';
import { useLocale } from '../../../store/localeStore';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';
import { describeMusic } from './labels';

const MUSICXML_MIME_TYPE = 'application/vnd.recordare.musicxml+xml';
const FORMATS = [
  { extension: 'pdf', icon: 'document-text-outline' },
  { extension: 'musicxml', icon: 'musical-notes-outline' },
] as const;

export default function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const languageTag = useLocale();
  const { sharePdf, shareText } = useServices().player;
  const title = usePlayer(({ track }) => track.title);
  const chart = usePlayer((player) => player.chart);
  const [instrument] = usePlayerSetting('instrument');

  const score: Score = {
    title,
    chart,
    instrument,
    instrumentName: t(`player.instruments.${instrument}`),
    capoText: chart.capoFret ? t('player.chords.capoFret', { fret: chart.capoFret }) : undefined,
  };
  const subtitle = joinDetails(
    score.instrumentName,
    describeMusic(t, chart, chart.key),
    score.capoText,
  );
  const sharing = useMutation({
    mutationFn(extension: (typeof FORMATS)[number]['extension']) {
      const fileName = createFileName(title, extension);
      return extension === 'pdf'
        ? sharePdf(fileName, createLeadSheet(score, { subtitle, languageTag }))
        : shareText(fileName, MUSICXML_MIME_TYPE, createMusicXml(score));
    },
  });

  return (
    <BottomSheet title={t('player.export.title')} onClose={onClose}>
      {chart.bars.length === 0 ? (
        <StateView
          isCompact
          icon="document-text-outline"
          title={t('player.export.emptyTitle')}
          message={t('player.export.emptyMessage')}
        />
      ) : (
        <>
          <AppText color="contentSecondary">{subtitle}</AppText>
          {sharing.isError && (
            <Notice tone="error" icon="alert-circle" message={t('player.export.failed')} />
          )}
          {FORMATS.map(({ extension, icon }) => {
            const isGenerating = sharing.isPending && sharing.variables === extension;
            return (
              <ListRow
                key={extension}
                icon={icon}
                title={t(`player.export.${extension}.title`)}
                subtitle={t(
                  isGenerating ? 'player.export.generating' : `player.export.${extension}.subtitle`,
                )}
                trailing={isGenerating ? <ActivityIndicator size={18} /> : undefined}
                disabled={isGenerating}
                onPress={() => sharing.mutate(extension)}
              />
            );
          })}
        </>
      )}
    </BottomSheet>
  );
}
