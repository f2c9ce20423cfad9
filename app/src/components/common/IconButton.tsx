import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, onPress, color, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
