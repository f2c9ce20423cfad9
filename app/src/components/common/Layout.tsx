import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
}

const GAPS = { ...space, none: 0 };

export function Column({ gap = 'sm', align, justify, grow, style, ...props }: LayoutProps) {
  const layout = { gap: GAPS[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Inline({ align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column align={align} {...props} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
