import type { Numeric } from '@fire/core';
import type { ColorName } from '../../constants/theme';
import { money, percent } from '../../utils/numberFormat';
import { FitText } from './FitText';
import type { TextProps } from './Text';

/** The colour of a figure written with its sign. Going by the text keeps a gain that rounds to 0 neutral. */
export function signColor(written: string): ColorName | undefined {
  return written.startsWith('+') ? 'gain' : written.startsWith('-') ? 'loss' : undefined;
}

interface FigureProps extends Omit<TextProps, 'children'> {
  value: Numeric | null | undefined;
  /** A gain or a loss: always signed, and coloured by its sign. */
  signed?: boolean;
}

interface AmountProps extends FigureProps {
  currency: string;
  /** Follows in brackets: "+$100.00 (+10.00%)". */
  withPercent?: number;
}

export function Amount({ value, currency, signed, withPercent, ...props }: AmountProps) {
  const amount = money(value, currency, { signed });
  return (
    <FitText variant="strong" color={signed ? signColor(amount) : undefined} {...props}>
      {withPercent === undefined ? amount : `${amount} (${percent(withPercent, { signed })})`}
    </FitText>
  );
}

export function Percent({ value, signed, places, ...props }: FigureProps & { places?: number }) {
  const written = percent(value, { signed, places });
  return (
    <FitText variant="label" color={signed ? signColor(written) : undefined} {...props}>
      {written}
    </FitText>
  );
}
