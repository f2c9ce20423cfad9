import { dec, isDecimalText, type Numeric } from '@fire/core';
import type { Language } from '../i18n';
import { number } from './numberFormat';

/** Each gets the whole part's digits. */
const READINGS: Record<Language, (digits: string, currency: string) => string | undefined> = {
  en: (digits) => {
    const thousands = Math.floor((digits.length - 1) / 3);
    const unit = ['million', 'billion', 'trillion'][thousands - 2];
    return unit && `${number(dec(digits).div(1000 ** thousands), 12)} ${unit}`;
  },
  ko: (digits, currency) => {
    const units = ['', '만', '억', '조'];
    const groups = digits.split(/(?=(?:\d{4})+$)/).reverse();
    if (groups.length < 2 || groups.length > units.length) return undefined;
    const parts = groups.flatMap((group, index) => (Number(group) ? number(group) + units[index] : []));
    const name = { KRW: '원', USD: '달러' }[currency] ?? currency;
    return parts.reverse().join(' ') + (Number(groups[0]) ? name : ` ${name}`);
  },
};

/** A large amount as it is said, "1.2 billion" or "12억 원", so that a zero too many is noticed. */
export function amountInWords(amount: Numeric, currency: string, language: Language): string | undefined {
  if (!isDecimalText(String(amount)) || dec(amount).isNegative()) return undefined;
  return READINGS[language](dec(amount).floor().toFixed(), currency);
}
