import { StyleSheet, View } from 'react-native';
import { radius, space, tintOf } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  testID?: string;
}

export function Notice({ message, title, tone = 'info', icon, action, testID }: NoticeProps) {
  const colors = useColors();
  const look = TONES[tone];
  return (
    <View
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[look.fill], borderColor: tintOf(colors[look.text]) }]}
    >
      <Icon name={icon ?? look.icon} color={look.text} />
      <View style={styles.words}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text role={tone === 'danger' ? 'alert' : undefined} variant="small">
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color="link">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: radius.control, borderWidth: 1 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: -12 },
});
