import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. Anything outside is held at the ends. */
  fraction: number;
  label: string;
  tint?: string;
}

export function ProgressBar({ fraction, label, tint }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tint ?? colors.brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' } });
