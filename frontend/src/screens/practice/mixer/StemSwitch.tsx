import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon, { type IconName } from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { type ColorName, colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { useServices } from '../../../services/context';

interface StemSwitchProps {
  text: string;
  /** Read by screen readers. */
  label: string;
  /** Shown while the switch is on, as is color. */
  icon: IconName;
  color: ColorName;
  isOn: boolean;
  onToggle: () => void;
}

export default function StemSwitch({ text, label, icon, color, isOn, onToggle }: StemSwitchProps) {
  const { haptics } = useServices();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onToggle();
      }}
      style={[styles.switch, isOn && { backgroundColor: colors[color] }]}
    >
      {isOn && <Icon name={icon} size={14} color="onAccent" />}
      <AppText variant="labelStrong" color={isOn ? 'onAccent' : 'contentPrimary'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: {
    // Two switches in a row shrink to equal widths, whichever has an icon.
    width: '100%',
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.field,
    backgroundColor: colors.backgroundRaised,
  },
});
