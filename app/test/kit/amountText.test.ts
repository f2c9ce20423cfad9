import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editAmount, shownAmount } from '../../src/components/forms/amountText';

/** The field as it reads after an edit, with | for the caret. */
function after(value: string, edited: string, options = {}) {
  const result = editAmount({ value, text: edited.replace('|', ''), caret: edited.indexOf('|'), ...options });
  const shown = shownAmount(result.value);
  return `${shown.slice(0, result.caret)}|${shown.slice(result.caret)}`;
}

test.each([
  ['a digit at the end', '123', '1234|', '1,234|'],
  ['a digit in the middle', '123456', '129|3,456', '1,29|3,456'],
  ['a deleted digit', '1234', '1,2|4', '12|4'],
  ['a digit typed over a selection', '1234567', '1,29|,567', '129|,567'],
  ['a deleted comma, which the caret steps over', '1234', '1|234', '1|,234'],
  ['a deleted first digit, which keeps the zeros to type over', '1000', '|,000', '|000'],
  ['a decimal point', '1234', '1,234.|', '1,234.|'],
  ['a typed grouping comma', '1', '1,|', '1|'],
  ['a comma after a lone zero', '0', '0,|', '0.|'],
  ['a comma to begin with', '', ',|', '.|'],
  ['a minus on its own', '', '-|', '-|'],
])('%s', (_, value, edited, expected) => expect(after(value, edited)).toBe(expected));

test.each([
  ['$1,259.59', '1259.59'],
  [' ₩1,500,000 ', '1500000'],
  ['50,000원', '50000'],
  ['−5%', '-5'],
  ['0.123456789', '0.123456789'],
])('pasting %s gives %s', (text, value) => {
  expect(editAmount({ value: '', text }).value).toBe(value);
  expect(editAmount({ value: '1000', text }).value).toBe(value);
});

test.each(['1.259,59', '1,5', '0,500', '1e5', '5만', '1.2.3', '(500)'])(
  'pasting %s is left for the form to refuse',
  (text) => {
    expect(editAmount({ value: '', text }).value).toBe(text);
    expect(editAmount({ value: '1000', text }).value).toBe(text);
  },
);

test("a keypad's decimal comma is a decimal point", () => {
  expect(after('1234', '1,234,|', { decimalComma: true })).toBe('1,234.|');
});

test('typing any number key by key gives that number, also where the caret is not reported', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^-?\d{1,14}(\.\d{0,10})?$/), (typed) => {
      let edit = { value: '', caret: 0 };
      for (const key of typed) {
        const shown = shownAmount(edit.value);
        edit = editAmount({ value: edit.value, text: shown.slice(0, edit.caret) + key + shown.slice(edit.caret) });
      }
      expect(edit.value).toBe(typed);
    }),
    { seed: 1 },
  );
});
