import { useState } from 'react';
import { View } from 'react-native';
import { FONT_FAMILY, typography } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { DateInputProps } from './DateInput';
import { FIELD_HEIGHT, FieldFrame, useFieldStyles } from './FieldFrame';

/** Without a last day, browsers take six digits for the year. */
const LAST_DAY = '2999-12-31';

export function DateInput({ value, onChange, min, max = LAST_DAY, ...frame }: DateInputProps) {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, styles.padded, focused && styles.focused, !!frame.error && styles.invalid]}>
        <input
          type="date"
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            border: 0,
            outline: 0,
            padding: 0,
            background: 'none',
            flex: 1,
            minWidth: 0,
            height: FIELD_HEIGHT - 2,
            color: useColors().text,
            fontFamily: FONT_FAMILY,
            fontSize: typography.body.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
