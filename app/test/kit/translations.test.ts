import { expect, test } from 'vitest';
import { en } from '../../src/i18n/en';
import { ko } from '../../src/i18n/ko';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const english = new Map(flatten(en));
const korean = new Map(flatten(ko));
const paramsOf = (text = '') => [...new Set(text.match(/(?<={{)\w+/g))].sort().join();

test('Korean has exactly the English keys, less the singulars', () => {
  const expected = [...english.keys()].filter((key) => !key.endsWith('_one'));
  expect([...korean.keys()].sort()).toEqual(expected.sort());
});

test('each English singular has its plural, and each plural its singular', () => {
  const stems = (suffix: string) =>
    [...english.keys()].filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(stems('_one').sort()).toEqual(stems('_other').sort());
});

test('a Korean text takes the same params as its English one', () => {
  expect([...korean].filter(([key, text]) => paramsOf(text) !== paramsOf(english.get(key)))).toEqual([]);
});

test('no Korean text is empty, or a sentence left in English', () => {
  const untranslated = ([key, text]: [string, string]) =>
    text === '' || (/[a-z]+ [a-z]+ [a-z]+/.test(text) && text === english.get(key));
  expect([...korean].filter(untranslated)).toEqual([]);
});

test('Korean statements all end in the formal style', () => {
  expect([...korean].filter(([, text]) => /[어해돼예에]요(\.|$)/.test(text))).toEqual([]);
});
