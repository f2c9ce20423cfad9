import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FONT_FAMILY, radius, space, typography } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface FrameProps {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shares a line with other fields inside an Inline. */
  grow?: boolean;
}

export interface InputProps<Value> extends FrameProps {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  children,
}: FrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, grow && styles.grow]}>
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && <Text variant="small" color="textSecondary">{` (${t('common.optional')})`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** Two fields on a line, the second a little wider, or one under the other where the text is enlarged. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const styles = useFieldStyles();
  const isStacked = useIsTextLarge() || !first || !second;
  return (
    <View style={isStacked ? styles.stacked : styles.pair}>
      {first && <View style={!isStacked && styles.narrower}>{first}</View>}
      {second && <View style={!isStacked && styles.wider}>{second}</View>}
    </View>
  );
}

interface PickerButtonProps extends FrameProps {
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a field and opens a picker. */
export function PickerButton({
  text,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ...frame
}: PickerButtonProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, !!frame.error && styles.invalid]}>
        <Touchable
          aria-label={`${frame.label}: ${shown}`}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.picker}
        >
          <Text color={text ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.chosen}>
            {shown}
          </Text>
          {!onClear && <Icon name={icon} size={18} />}
        </Touchable>
        {onClear && <IconButton icon="close-circle" label={`${t('common.clear')}: ${frame.label}`} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}

export const FIELD_HEIGHT = 48;

export const useFieldStyles = themedStyles((colors) => ({
  frame: { gap: 6 },
  grow: { flex: 1, alignSelf: 'flex-start' },
  pair: { flexDirection: 'row', gap: space.sm },
  stacked: { gap: 12 },
  narrower: { flex: 4 },
  wider: { flex: 5 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: FIELD_HEIGHT,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  padded: { paddingRight: 12 },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  locked: { backgroundColor: colors.well },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 12 },
  chosen: { flex: 1, paddingVertical: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
}));
