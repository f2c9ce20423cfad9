import { isDay } from '@fire/core';
import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FONT_FAMILY, typography } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { DateInputProps } from './DateInput';
import { FIELD_HEIGHT, FieldFrame, useFieldStyles } from './FieldFrame';

/** Without a last day, browsers take six digits for the year. */
const LAST_DAY = '2999-12-31';

/** Browsers give '' for 30 February and for a half-typed date, which must not pass as an empty field. */
const NOT_A_DAY = '0000-00-00';

export function DateInput({ value, onChange, min, max = LAST_DAY, ...frame }: DateInputProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  // The schema's own words name the YYYY-MM-DD of files and scripts, which is not how a browser writes the field.
  const isFaulty = !!value && !isDay(value) && (!focused || !!frame.error);
  const error = isFaulty ? t('common.notADay') : frame.error;
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) => {
    const typed = input.validity.badInput ? NOT_A_DAY : input.value;
    if (typed !== (value ?? '')) onChange(typed);
  };
  return (
    <FieldFrame {...frame} error={error}>
      <View style={[styles.box, styles.padded, focused && styles.focused, !!error && styles.invalid]}>
        <input
          type="date"
          aria-label={frame.label}
          aria-invalid={!!error}
          value={value === NOT_A_DAY ? '' : (value ?? '')}
          min={min}
          max={max}
          onChange={report}
          onKeyUp={report}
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
