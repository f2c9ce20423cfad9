import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill } = TONES[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
        {icon && <Icon name={icon} size={12} color={text} />}
        <Text variant="captionStrong" color={text} style={styles.words}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1 },
});
