import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon, { type IconName } from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { useServices } from '../../../services/context';

interface TransportToggleProps {
  icon: IconName;
  name: 'loop' | 'metronome';
  /** Replaces the name below the button. */
  caption?: string | null;
  isOn: boolean;
  disabled?: boolean;
  onToggle: () => void;
  onOpenOptions: () => void;
}

/** A round switch, above a caption that opens its options. */
export default function TransportToggle({
  icon,
  name,
  caption,
  isOn,
  disabled,
  onToggle,
  onOpenOptions,
}: TransportToggleProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const title = t(`player.${name}.title`);
  const color = isOn ? 'accent' : 'contentSecondary';

  return (
    <Column align="center" style={styles.toggle}>
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => {
          haptics.playSelection();
          onToggle();
        }}
        onLongPress={onOpenOptions}
        style={[styles.button, isOn && styles.buttonOn]}
      >
        <Icon name={icon} size={22} color={color} />
      </Touchable>
      <Touchable
        aria-label={t(`player.${name}.options`)}
        disabled={disabled}
        hitSlop={{ bottom: 26 }}
        onPress={onOpenOptions}
        style={styles.caption}
      >
        <AppText
          variant="micro"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {caption ?? title}
        </AppText>
        <Icon name="chevron-down" size={10} color={color} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { width: 84, marginHorizontal: -10 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.backgroundCard,
  },
  buttonOn: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: 4 },
  text: { flexShrink: 1 },
});
