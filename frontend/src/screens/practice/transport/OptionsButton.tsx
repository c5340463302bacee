import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

export interface OptionsButtonProps {
  name: 'loop' | 'metronome';
  /** Replaces the name. */
  caption?: string | null;
  isOn: boolean;
  disabled?: boolean;
  onOpenOptions: () => void;
}

/** The caption of a TransportToggle, which opens its options. */
export default function OptionsButton({
  name,
  caption,
  isOn,
  disabled,
  onOpenOptions,
}: OptionsButtonProps) {
  const { t } = useTranslation();
  const color = isOn ? 'accent' : 'contentSecondary';

  return (
    <Touchable
      aria-label={t(`player.${name}.options`)}
      disabled={disabled}
      hitSlop={{ bottom: 26, left: 8, right: 8 }}
      onPress={onOpenOptions}
      style={styles.button}
    >
      <AppText
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {caption ?? t(`player.${name}.title`)}
      </AppText>
      <Icon name="chevron-down" size={10} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: 4 },
  text: { flexShrink: 1 },
});
