import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';
import updateLocale from 'dayjs/plugin/updateLocale';

import type { Language } from '../languages';

dayjs.extend(updateLocale);
// dayjs ends these abbreviations with a period, but not its month abbreviations.
dayjs.updateLocale('es', { weekdaysShort: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'] });
// dayjs has six day periods for Chinese, and labels 11:00 as noon.
dayjs.updateLocale('zh-tw', { meridiem: (hour: number) => (hour < 12 ? '上午' : '下午') });

export const DAYJS_LOCALES: Record<Language, string> = {
  ja: 'ja',
  en: 'en',
  'zh-Hans': 'zh-cn',
  'zh-Hant': 'zh-tw',
  ko: 'ko',
  es: 'es',
};
