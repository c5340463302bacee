import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createLeadSheet } from '../../../practice/export/leadSheet';
import { createMusicXml } from '../../../practice/export/musicXml';
import { createFileName, type Score } from '../../../practice/export/score';
import { useServices } from '../../../services/context';
import { useLocale } from '../../../store/localeStore';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';
import { describeMusic } from './labels';

const MUSICXML_MIME_TYPE = 'application/vnd.recordare.musicxml+xml';

/** Returns the open chart's description, and the mutation that writes and shares it. */
export function useScoreExport() {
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
  const description = joinDetails(describeMusic(t, chart, chart.key), score.capoText);
  const exportMutation = useMutation({
    mutationFn(extension: 'pdf' | 'musicxml') {
      const fileName = createFileName(title, extension);
      const subtitle = joinDetails(score.instrumentName, description);
      return extension === 'pdf'
        ? sharePdf(fileName, createLeadSheet(score, { subtitle, languageTag }))
        : shareText(fileName, MUSICXML_MIME_TYPE, createMusicXml(score));
    },
  });

  return { description, exportMutation };
}
