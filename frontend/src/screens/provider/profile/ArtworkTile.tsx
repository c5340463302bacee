import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { ProviderKind } from '../../../api/generated';
import AppText from '../../../components/AppText';
import SelectionMark from '../../../components/SelectionMark';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Category } from './useProfileForm';

const ARTWORK: Record<ProviderKind | Category, number> = {
  musician: require('../../../../assets/artwork/acoustic-guitar.jpg'),
  venue: require('../../../../assets/artwork/rehearsal-room.jpg'),
  teacher: require('../../../../assets/artwork/acoustic-guitar.jpg'),
  session_player: require('../../../../assets/artwork/electric-guitar.jpg'),
  sound_engineer: require('../../../../assets/artwork/mixing-desk.jpg'),
  composer: require('../../../../assets/artwork/piano.jpg'),
  arranger: require('../../../../assets/artwork/vinyl.jpg'),
  wedding: require('../../../../assets/artwork/microphone.jpg'),
  event_performer: require('../../../../assets/artwork/stage.jpg'),
  accompanist: require('../../../../assets/artwork/cello.jpg'),
  band: require('../../../../assets/artwork/band-room.jpg'),
  drum: require('../../../../assets/artwork/drum-room-blue.jpg'),
  recording: require('../../../../assets/artwork/mixing-desk.jpg'),
  rehearsal: require('../../../../assets/artwork/rehearsal-room.jpg'),
  livehouse: require('../../../../assets/artwork/stage.jpg'),
  cafe: require('../../../../assets/artwork/vinyl.jpg'),
};

interface ArtworkTileProps {
  subject: ProviderKind | Category;
  title: string;
  subtitle?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** With a subtitle it fills its row. Without one, two fit side by side. */
export default function ArtworkTile({
  subject,
  title,
  subtitle,
  role,
  isSelected,
  onPress,
}: ArtworkTileProps) {
  const fillsRow = useIsLargeText() || Boolean(subtitle);

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, fillsRow && styles.fullWidth, Boolean(subtitle) && styles.tall]}
    >
      <Image source={ARTWORK[subject]} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.backgroundCard]}
        locations={[0, 0.3, 0.8]}
        style={styles.caption}
      >
        <AppText variant={subtitle ? 'title' : 'bodyStrong'}>{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </LinearGradient>
      <View style={styles.mark}>
        <SelectionMark isSelected={isSelected} />
      </View>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 122,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  fullWidth: { flexBasis: '100%' },
  tall: { minHeight: 216 },
  // The margin keeps part of the artwork visible above a long caption.
  caption: { marginTop: 44, padding: spacing.compact, paddingTop: spacing.extraLarge },
  mark: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
  outline: { borderRadius: radii.card, borderWidth: 2, borderColor: colors.accent },
});
