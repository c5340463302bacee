import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../../components/Column';
import Icon, { type IconName } from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { useServices } from '../../../services/context';
import OptionsButton, { type OptionsButtonProps } from './OptionsButton';

interface TransportToggleProps extends OptionsButtonProps {
  icon: IconName;
  hasCaption: boolean;
  onToggle: () => void;
}

/** A round switch, above a caption that opens its options. */
export default function TransportToggle({
  icon,
  hasCaption,
  onToggle,
  ...optionsProps
}: TransportToggleProps) {
  const { name, isOn, disabled, onOpenOptions } = optionsProps;
  const { t } = useTranslation();
  const { haptics } = useServices();

  return (
    <Column align="center" style={styles.toggle}>
      <Touchable
        role="switch"
        aria-label={t(`player.${name}.title`)}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => {
          haptics.playSelection();
          onToggle();
        }}
        onLongPress={onOpenOptions}
        style={[styles.button, isOn && styles.buttonOn]}
      >
        <Icon name={icon} size={22} color={isOn ? 'accent' : 'contentSecondary'} />
      </Touchable>
      {hasCaption && <OptionsButton {...optionsProps} />}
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
});
