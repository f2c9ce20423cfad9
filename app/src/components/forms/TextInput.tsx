import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as NativeInput, View, type TextInputProps as NativeInputProps } from 'react-native';
import { MAX_TEXT_SCALE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FieldFrame, useFieldStyles, type InputProps } from './FieldFrame';

export interface TextInputProps
  extends InputProps<string>, Omit<NativeInputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'> {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<NativeInput>;
}

export function TextInput(props: TextInputProps) {
  const { label, hideLabel, optional, hint, error, grow, ...box } = props;
  const { icon, prefix, suffix, trailing, value, onChange, onBlur, style, ...input } = box;
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, grow }}>
      <View
        style={[
          styles.box,
          !trailing && styles.padded,
          focused && styles.focused,
          !!error && styles.invalid,
          input.readOnly && styles.locked,
        ]}
      >
        {icon && <Icon name={icon} />}
        {!!prefix && <Text color="textOnTint">{prefix}</Text>}
        <NativeInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          {...input}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {!!suffix && <Text color="textOnTint">{suffix}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export function PasswordInput(props: TextInputProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextInput
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
