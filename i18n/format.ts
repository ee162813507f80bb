import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/zh-cn';
import type { TFunction } from 'i18next';
import { LOCALES, type Language } from './languages';

type DateStyle = 'long' | 'medium' | 'short' | 'weekday' | 'dateTime';

export interface Format {
  date: (date: ConfigType, style: DateStyle) => string;
  /** A span in its most natural unit: "10 min", "3 h", "4 days". */
  span: (ms: number) => string;
  /** Minutes and seconds, as on a timer: "2:05". */
  timer: (seconds: number) => string;
}

const MINUTE_MS = 60_000;

export function createFormat(t: TFunction, language: Language): Format {
  return {
    date: (date, style) =>
      dayjs(date)
        .locale(LOCALES[language])
        .format(t(`date.${style}`)),
    span: ms => {
      const minutes = Math.max(1, Math.round(ms / MINUTE_MS));
      const hours = Math.round(minutes / 60);
      if (minutes < 60) return t('minutes', { count: minutes });
      if (hours < 24) return t('hours', { count: hours });
      return t('days', { count: Math.round(hours / 24) });
    },
    timer: seconds =>
      `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`,
  };
}
