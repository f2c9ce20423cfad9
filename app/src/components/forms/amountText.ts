import { groupDigits } from '@fire/core';

const PLAIN = /^-?\d*\.?\d*$/;
const GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^-?\d+,\d\d?$/;
const DECORATION = /[\s$₩￦€£¥%+원]/g;

/** What the field shows for a value. Text that is no number stays as it is, for the form to refuse. */
export function shownAmount(value: string): string {
  return PLAIN.test(value) ? groupDigits(value) : value;
}

/** In ems, with tabular digits. */
const WIDTHS = { digit: 0.66, mark: 0.28 };
const SMALLEST_SHARE = 0.6;

/** The share of its usual size at which an amount fits a field that is `ems` wide, so that no digit is out of sight. */
export function shareToFit(shown: string, ems: number): number {
  const marks = shown.replace(/[^,.]/g, '').length;
  const needed = (shown.length - marks) * WIDTHS.digit + marks * WIDTHS.mark;
  return needed > ems ? Math.max(SMALLEST_SHARE, ems / needed) : 1;
}

/** Where `after` differs from `before`: the span of `after` that was put in. */
function insertedSpan(before: string, after: string) {
  const shared = Math.min(before.length, after.length);
  let start = 0;
  while (start < shared && before[start] === after[start]) start++;
  let tail = 0;
  while (tail < shared - start && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return { start, end: after.length - tail };
}

const bare = (text: string) => text.replace(DECORATION, '').replace(/−/g, '-');
const ungrouped = (text: string) => bare(text).replace(/,/g, '');

interface AmountEdit {
  /** The field's value before the edit. */
  value: string;
  /** The field's text after it, and its caret where the platform tells. */
  text: string;
  caret?: number;
  /** The device's keypad has a comma as its decimal mark. */
  decimalComma?: boolean;
}

/** Turns a keystroke or a paste into plain decimal text, and says where the caret belongs once that is grouped. */
export function editAmount({ value, text: typed, caret, decimalComma }: AmountEdit): { value: string; caret: number } {
  const { start, end } = insertedSpan(shownAmount(value), typed);
  const inserted = typed.slice(start, end);
  // No group of thousands follows a lone zero.
  const isDecimalMark = inserted === ',' && (decimalComma || /^-?0?$/.test(value));
  const text = isDecimalMark ? `${typed.slice(0, start)}.${typed.slice(end)}` : typed;
  const typedCaret = caret ?? end;

  // Commas that are neither ours nor groups of three, as in a pasted "1.259,59", are not guessed at.
  const replaced = inserted !== '' && typed.length - inserted.length < shownAmount(value).length;
  const broughtCommas = (inserted !== ',' && inserted.includes(',')) || (replaced && DECIMAL_COMMA.test(text));
  const commasAreOurs = PLAIN.test(value) && !broughtCommas;
  const commasAreGroups = commasAreOurs || !text.includes(',') || GROUPED.test(bare(text));
  const plain = ungrouped(text);
  if (!commasAreGroups || !PLAIN.test(plain)) return { value: text, caret: typedCaret };

  const shown = shownAmount(plain);
  let place = 0;
  for (let before = ungrouped(text.slice(0, typedCaret)).length; before > 0; place++) {
    if (shown[place] !== ',') before--;
  }
  return { value: plain, caret: place };
}

export function withOtherSign(value: string): string {
  return value.startsWith('-') ? value.slice(1) : `-${value}`;
}
