import { getLocales } from 'expo-localization';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeInput } from 'react-native';
import { typography } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { currencySign } from '../../utils/numberFormat';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { editAmount, shareToFit, shownAmount, withOtherSign } from './amountText';
import { caretOf, placeCaret } from './caret';
import { TextInput, type TextInputProps } from './TextInput';

export interface AmountInputProps extends TextInputProps {
  currency?: string;
  /** Adds a ± button, since the decimal keypad has no minus. */
  allowNegative?: boolean;
}

/** Shows its number grouped and holds it as plain decimal text. It never rounds: limits are the schema's to refuse. */
export function AmountInput({ currency, allowNegative, value = '', onChange, ref, ...props }: AmountInputProps) {
  const { t } = useTranslation();
  const input = useRef<NativeInput>(null);
  const [lastEdit, setLastEdit] = useState<{ caret: number }>();
  const [width, setWidth] = useState(Infinity);
  const shown = shownAmount(value);
  const usualSize = typography.body.fontSize;
  const fontSize = usualSize * shareToFit(shown, width / usualSize / useTextScale());
  useImperativeHandle(ref, () => input.current!, []);

  useLayoutEffect(() => {
    if (lastEdit && input.current?.isFocused()) placeCaret(input.current, lastEdit.caret);
  }, [lastEdit]);

  const change = (text: string) => {
    const decimalComma = getLocales()[0].decimalSeparator === ',';
    const edit = editAmount({ value, text, caret: caretOf(input.current), decimalComma });
    onChange(edit.value);
    setLastEdit(edit);
  };

  return (
    <TextInput
      ref={input}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      prefix={currency && currencySign(currency)}
      trailing={
        allowNegative && (
          <Touchable aria-label={t('common.switchSign')} onPress={() => onChange(withOtherSign(value))}>
            <Text variant="section" color="link" align="center">
              ±
            </Text>
          </Touchable>
        )
      }
      style={{ fontVariant: ['tabular-nums'], fontSize }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      {...props}
      value={shown}
      onChange={change}
    />
  );
}
