import { createI18n } from 'i18n/config';
import { createFormat } from 'i18n/format';
import { en } from 'i18n/language/en';
import { zh } from 'i18n/language/zh';
import { preferredLanguage } from 'i18n/languages';

const HOUR = 3_600_000;

function keysOf(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(text, `${prefix}${key}.`),
  );
}

const formatIn = language => createFormat(createI18n(language).t, language);

test('Chinese and English have the same texts', () => {
  expect(new Set(keysOf(zh))).toEqual(new Set(keysOf(en)));
});

test.each([
  [['zh-Hans-CN', 'en-US'], 'zh'],
  [['ja-JP', 'zh-Hant-HK'], 'zh'],
  [['en-GB', 'zh-CN'], 'en'],
  [['fr-FR'], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
  expect(preferredLanguage(tags)).toBe(language);
});

test.each([
  [HOUR / 6, '10 min', '10 分钟'],
  [2.94 * HOUR, '3 h', '3 小时'],
  [23.9 * HOUR, '1 day', '1 天'],
  [4.16 * 24 * HOUR, '4 days', '4 天'],
])('a span of %d ms reads %s', (ms, english, chinese) => {
  expect([formatIn('en').span(ms), formatIn('zh').span(ms)]).toEqual([
    english,
    chinese,
  ]);
});

test('dates are written in the chosen language', () => {
  expect(formatIn('zh').date('2027-03-01', 'long')).toBe('3月1日 星期一');
  expect(formatIn('en').date('2027-03-01', 'long')).toBe('Monday, 1 March');
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const replaced = jest.replaceProperty(globalThis, 'Intl', {});
  try {
    expect([1, 2].map(days => formatIn('en').span(days * 24 * HOUR))).toEqual([
      '1 day',
      '2 days',
    ]);
    expect(formatIn('zh').span(24 * HOUR)).toBe('1 天');
  } finally {
    replaced.restore();
  }
});
