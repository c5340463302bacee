import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { findAnalysisProblem, type Track } from '../../../practice/library/track';
import AnalysisProgressBar from './AnalysisProgressBar';
import { describeTrack } from './labels';
import TrackCover from './TrackCover';
import { useAnalysis } from './useAnalysis';

const COVER_SIZE = 52;
const MIN_INLINE_ACTION_WIDTH = 375;

interface TrackRowProps {
  track: Track;
  onOpenOptions: () => void;
}

export default function TrackRow({ track, onOpenOptions }: TrackRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progress, canStart, startAnalysis, cancelAnalysis } = useAnalysis(track);
  const isNarrow = useWindowDimensions().width < MIN_INLINE_ACTION_WIDTH;

  const problem = !progress && findAnalysisProblem(track);
  const isActionInline = !useIsLargeText() && !isNarrow && !problem;
  const analyzeButton = canStart && (
    <ActionButton
      isCompact
      variant="text"
      label={t(problem ? 'library.restart' : 'library.analyse')}
      onPress={startAnalysis}
      style={styles.analyzeButton}
    />
  );

  return (
    <View style={styles.row}>
      <Row gap={0} style={styles.mainLine}>
        <Touchable
          onPress={() => navigation.navigate('Player', { trackId: track.id })}
          onLongPress={onOpenOptions}
          style={styles.summary}
        >
          <TrackCover trackId={track.id} size={COVER_SIZE} />
          <Column grows>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {track.title}
            </AppText>
            {progress ? (
              <AnalysisProgressBar progress={progress} />
            ) : (
              <AppText variant="caption" color="contentSecondary">
                {describeTrack(t, track)}
              </AppText>
            )}
          </Column>
        </Touchable>
        {isActionInline && analyzeButton}
        <IconButton
          color="contentSecondary"
          icon={progress ? 'close-circle-outline' : 'ellipsis-horizontal'}
          label={
            progress ? t('library.cancelAnalysis') : t('library.optionsFor', { title: track.title })
          }
          onPress={progress ? cancelAnalysis : onOpenOptions}
        />
      </Row>
      {!isActionInline && (
        <Row justify="space-between" style={styles.actionLine} stacksOnLargeText>
          {problem && (
            <IconText icon="alert-circle" iconColor="statusWarning" color="statusWarning">
              {t(`library.problem.${problem}`)}
            </IconText>
          )}
          {analyzeButton}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  // Aligns the icon, not its touch target, with the gutter.
  mainLine: { marginRight: -spacing.small },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingRight: spacing.small,
  },
  analyzeButton: {
    minWidth: 72,
    borderRadius: radii.full,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  actionLine: { paddingLeft: COVER_SIZE + spacing.compact },
});
