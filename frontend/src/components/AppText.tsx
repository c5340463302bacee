import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  colors,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../constants/theme';
import { useLocale } from '../store/localeStore';

const CHINESE_LINE_HEIGHT_RATIO = 1.5;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of its row. */
  grows?: boolean;
  /** Gives digits equal widths, for times and counters. */
  isTabular?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'contentPrimary',
  align,
  grows,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const isChinese = useLocale() !== 'en';
  const font = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        font,
        { color: colors[color], textAlign: align },
        isChinese && { lineHeight: Math.round(font.fontSize * CHINESE_LINE_HEIGHT_RATIO) },
        grows && { flex: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
