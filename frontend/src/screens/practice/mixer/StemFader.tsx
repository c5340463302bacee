import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { StemName } from '../../../practice/library/track';
import { isStemAudible } from '../../../practice/playback/playerSettings';
import { usePlayer } from '../../../store/playerStore';
import { formatVolume } from '../player/labels';
import ValueSlider from '../player/ValueSlider';
import StemSwitch from './StemSwitch';
import VerticalFader from './VerticalFader';

const STEM_COLORS = {
  vocals: 'stemVocals',
  drums: 'stemDrums',
  bass: 'stemBass',
  other: 'stemOther',
} as const;

export default function StemFader({ stem }: { stem: StemName }) {
  const { t } = useTranslation();
  const isHorizontal = useIsLargeText();
  const { volume, isMuted, isSolo } = usePlayer(({ settings }) => settings.mix[stem]);
  const isAudible = usePlayer(({ settings }) => isStemAudible(settings.mix, stem));
  const updateStem = usePlayer((player) => player.updateStem);
  const name = t(`player.stems.${stem}`);
  const Fader = isHorizontal ? ValueSlider : VerticalFader;

  return (
    <Card padding={6} gap={6} style={isHorizontal ? styles.wideCard : styles.card}>
      <Column align="center">
        <AppText
          variant="captionStrong"
          color={isAudible ? STEM_COLORS[stem] : 'contentTertiary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {name}
        </AppText>
        <AppText variant="label" color="contentSecondary" isTabular>
          {isAudible ? formatVolume(volume) : t('player.muted')}
        </AppText>
      </Column>
      <Fader
        label={name}
        color={isAudible ? STEM_COLORS[stem] : 'outlineControl'}
        thumbColor={isAudible ? 'contentPrimary' : 'contentTertiary'}
        value={volume}
        onValueChange={(newVolume) => updateStem(stem, { volume: newVolume })}
      />
      <View style={[styles.switches, isHorizontal && styles.switchRow]}>
        <StemSwitch
          text={t('player.mute')}
          label={t('player.muteStem', { stem: name })}
          icon="volume-mute"
          color={STEM_COLORS[stem]}
          isOn={isMuted}
          onToggle={() => updateStem(stem, { isMuted: !isMuted, isSolo: false })}
        />
        <StemSwitch
          text={t('player.solo')}
          label={t('player.soloStem', { stem: name })}
          icon="headset"
          color={STEM_COLORS[stem]}
          isOn={isSolo}
          onToggle={() => updateStem(stem, { isSolo: !isSolo, isMuted: false })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 10 },
  wideCard: { padding: spacing.compact },
  switches: { gap: 6 },
  switchRow: { flexDirection: 'row' },
});
