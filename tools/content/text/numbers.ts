const DIGITS = '零一二三四五六七八九';

const UNITS = [
  [100_000_000, '亿'],
  [10_000, '万'],
  [1000, '千'],
  [100, '百'],
  [10, '十'],
] as const;

/** A longer run of digits, such as a phone number, is no quantity. */
const LONGEST_QUANTITY = 10;

/** Before these, 2 is 两. */
const MEASURE =
  /^(?:[个只条件位名次遍种张本块岁天点倍米斤吨里人家座棵辆层周把片头匹支根粒颗朵句首篇封份双对间台架艘场顿口杯碗瓶段道步幅户群排项届亩尺寸克秒元千万亿]|年(?!级)|小时|分钟|公[里斤])/;

const digitByDigit = (digits: string): string =>
  digits.replace(/\d/g, digit => DIGITS.charAt(Number(digit)));

function withUnits(value: number): string {
  const unit = UNITS.find(([size]) => value >= size);
  if (!unit) return DIGITS.charAt(value);
  const [size, name] = unit;
  const count = Math.floor(value / size);
  const rest = value % size;
  const head = count === 2 && size >= 1000 ? '两' : withUnits(count);
  if (rest === 0) return head + name;
  return head + name + (rest < size / 10 ? '零' : '') + withUnits(rest);
}

/** 1005 → 一千零五. */
export const cardinal = (value: number): string =>
  withUnits(value).replace(/^一十/, '十');

function quantity(written: string): string {
  const [whole = '', fraction] = written.split('.');
  const isCode =
    /^0\d/.test(whole) ||
    (whole.length > LONGEST_QUANTITY && !whole.includes(','));
  const integer = isCode
    ? digitByDigit(whole)
    : cardinal(Number(whole.replaceAll(',', '')));
  return fraction ? `${integer}点${digitByDigit(fraction)}` : integer;
}

const NUMBER = /\d+(?:,\d{3}(?!\d)){0,4}(?:\.\d+)?/g;
const PERCENTAGE = new RegExp(
  `(${NUMBER.source}(?:到${NUMBER.source})?)%`,
  'g',
);
/** 1949年 is a date; 2000年前 and 5000年 are lengths of time. */
const YEAR =
  /(?<![\d.])(?:1\d|20)\d\d(?=(?:到\d{4})?年)(?!(?<=00)年(?:[以之]?前|的?历史))/g;

/** Writes the digits of a text as they are read aloud. */
export function spellNumbers(text: string): string {
  return text
    .replace(/(\d{4})[-/.]0?(\d\d?)[-/.]0?(\d\d?)(?!\d)/g, '$1年$2月$3日')
    .replace(/(?<=[\d%℃])[-–—~～](?=\d)/g, '到')
    .replace(
      /(?<!\d)0?(\d\d?)[:：]([0-5]\d)(?!\d)/g,
      (_, hour: string, minute: string) =>
        minute === '00' ? `${hour}点` : `${hour}点${minute}分`,
    )
    .replace(/(?<=\d)[:：](?=\d)/g, '比')
    .replace(/(\d+)\/(\d+)/g, '$2分之$1')
    .replace(/[-−](?=[\d.]+℃)/g, '零下')
    .replace(/(?<=\d)℃/g, '摄氏度')
    .replace(PERCENTAGE, '百分之$1')
    .replace(YEAR, year => digitByDigit(year).replaceAll('零', '〇'))
    .replace(NUMBER, (written: string, position: number, whole: string) =>
      written === '2' &&
      !/[第之初]/.test(whole.charAt(position - 1)) &&
      MEASURE.test(whole.slice(position + 1, position + 3))
        ? '两'
        : quantity(written),
    );
}
