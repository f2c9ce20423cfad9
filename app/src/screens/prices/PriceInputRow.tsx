import { ratePairOf, type Day, type PriceNeed } from '@fire/core';
import { memo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Column, Inline, Text } from '../../components/common';
import { AmountInput, FieldPair } from '../../components/forms';
import { space } from '../../constants/theme';
import { useAfterPause } from '../../hooks/useAfterPause';
import { usePriceWords } from './usePriceWords';

interface PriceInputRowProps {
  need: PriceNeed;
  date: Day;
  value: string;
  error?: string;
  onType: (prices: Record<string, string>) => void;
  /** The list's inputs and this one's place among them, so that the keyboard's Next goes to the following row. */
  inputs: RefObject<(TextInput | null)[]>;
  index: number;
}

export const PriceInputRow = memo(function PriceInputRow({
  need,
  date,
  value,
  error,
  onType,
  inputs,
  index,
}: PriceInputRowProps) {
  const { t } = useTranslation();
  const words = usePriceWords();
  const title = words.titleOf(need.symbol);
  const pair = ratePairOf(need.symbol);
  const settled = useAfterPause(value);
  const remark = error ? undefined : words.remarkOn(need, settled, date);
  return (
    <Column gap="xs" style={styles.row} testID="price-row">
      <FieldPair>
        <Column gap="none">
          <Text variant="strong">{title}</Text>
          {pair && !need.latest && (
            <Text variant="small" color="textSecondary">
              {t('prices.rateOf', pair)}
            </Text>
          )}
          {need.latest && (
            <Text variant="small" color="textSecondary" tabular>
              {words.figureOf(need, need.latest.price)}
            </Text>
          )}
        </Column>
        <AmountInput
          hideLabel
          ref={(input) => void (inputs.current[index] = input)}
          label={t('prices.update.priceOf', { name: title })}
          currency={need.currency}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          value={value}
          error={error}
          onChange={(price) => onType({ [need.symbol]: price })}
        />
      </FieldPair>
      <Inline wrap justify="space-between" gap="xs">
        <Text variant="caption" color={words.isOld(need) ? 'warning' : 'textSecondary'}>
          {words.originOf(need)}
        </Text>
        {remark && (
          <Text variant="caption" color={remark.isWarning ? 'warning' : 'textSecondary'}>
            {remark.text}
          </Text>
        )}
      </Inline>
    </Column>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 12, paddingHorizontal: space.md } });
