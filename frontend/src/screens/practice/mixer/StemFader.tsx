import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { radii, spacing } from '../../../constants/theme';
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

export type FaderLayout = 'vertical' | 'inline' | 'stacked';

export default function StemFader({ stem, layout }: { stem: StemName; layout: FaderLayout }) {
  const { t } = useTranslation();
  const { volume, isMuted, isSolo } = usePlayer(({ settings }) => settings.mix[stem]);
  const isAudible = usePlayer(({ settings }) => isStemAudible(settings.mix, stem));
  const updateStem = usePlayer((player) => player.updateStem);
  const name = t(`player.stems.${stem}`);
  const Fader = layout === 'vertical' ? VerticalFader : ValueSlider;
  const styles = LAYOUT_STYLES[layout];

  return (
    <Card gap={6} style={styles.card}>
      <View style={styles.labels}>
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
      </View>
      <View style={styles.fader}>
        <Fader
          label={name}
          color={isAudible ? STEM_COLORS[stem] : 'outlineControl'}
          thumbColor={isAudible ? 'contentPrimary' : 'contentTertiary'}
          value={volume}
          onValueChange={(newVolume) => updateStem(stem, { volume: newVolume })}
        />
      </View>
      <View style={styles.switches}>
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

const LAYOUT_STYLES = {
  vertical: StyleSheet.create({
    card: { flex: 1, padding: 6, paddingTop: 10 },
    labels: { alignItems: 'center' },
    fader: { flexGrow: 1 },
    switches: { gap: 6 },
  }),
  inline: StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', padding: 2, borderRadius: radii.button },
    labels: { width: 66, justifyContent: 'center', paddingLeft: 10 },
    fader: { flex: 1, justifyContent: 'center' },
    switches: { width: 102, flexDirection: 'row', gap: 2 },
  }),
  stacked: StyleSheet.create({
    card: { padding: spacing.compact },
    labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    fader: { flexGrow: 1 },
    switches: { flexDirection: 'row', gap: 6 },
  }),
};
