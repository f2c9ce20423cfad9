import { Text, type TextProps } from './Text';

/** One line that shrinks rather than wrap or lose digits. */
export function FitText({ style, ...props }: TextProps) {
  return <Text tabular numberOfLines={1} adjustsFontSizeToFit style={[{ flexShrink: 1 }, style]} {...props} />;
}
