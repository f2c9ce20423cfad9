import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILY, MAX_TEXT_SCALE, typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for figures that line up or change. */
  tabular?: boolean;
  /** Announced as a heading. */
  heading?: boolean;
}

const HEADING = { role: 'heading', 'aria-level': 2 } as const;

export function Text({ variant = 'body', color = 'text', align, tabular, heading, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...(heading && HEADING)}
      {...props}
      style={[
        styles.font,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  font: { fontFamily: FONT_FAMILY },
  tabular: { fontVariant: ['tabular-nums'] },
});
