import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Track } from '../../../practice/library/track';
import { describeResumePoint } from './labels';
import OverviewWaveform from './OverviewWaveform';
import TrackCover from './TrackCover';

export default function ResumeCard({ track }: { track: Track }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const trackId = track.id;

  return (
    <Card>
      <LinearGradient
        colors={[colors.accentGradientEnd, colors.backgroundCard]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0.7 }}
        style={[StyleSheet.absoluteFill, styles.tint]}
      />
      <Row>
        <Touchable
          onPress={() => navigation.navigate('Player', { trackId })}
          style={styles.summary}
        >
          {!isLargeText && <TrackCover trackId={trackId} size={72} />}
          <Column grows>
            <AppText variant="labelStrong" color="accent">
              {t('library.continuePractising')}
            </AppText>
            <AppText variant="title" numberOfLines={2}>
              {track.title}
            </AppText>
            <AppText variant="caption" color="contentSecondary">
              {describeResumePoint(t, track)}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon="play"
          label={t('library.resume')}
          color="backgroundBase"
          backgroundColor="contentPrimary"
          onPress={() => navigation.navigate('Player', { trackId, startsPlaying: true })}
        />
      </Row>
      <OverviewWaveform track={track} positionSec={track.resumePoint.positionSec} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tint: { opacity: 0.18 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
});
