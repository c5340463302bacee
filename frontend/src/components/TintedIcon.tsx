import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '../constants/theme';
import Icon, { type IconName } from './Icon';

interface TintedIconProps {
  icon: IconName;
  tone: Tone;
}

/** The circle that leads a list row. */
export default function TintedIcon({ icon, tone }: TintedIconProps) {
  const { foreground, container } = tones[tone];

  return (
    <View style={[styles.circle, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
