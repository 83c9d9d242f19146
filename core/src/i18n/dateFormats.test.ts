import { beforeEach, expect, test, vi } from 'vitest';

import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';
import { createDateFormats, type DateFormats } from './dateFormats';
import { LANGUAGES } from './languages';

const NOW = '2027-04-08T19:42';
const i18n = createI18n('en', BUNDLED_TABLES);

/** Returns the results in the order ja, en, zh-Hans, zh-Hant, ko, es. */
function formatInAllLanguages(format: (formats: DateFormats) => unknown) {
  return LANGUAGES.map((language) => format(createDateFormats(i18n, language, NOW)));
}

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
});

test('formats a time', () => {
  const texts = formatInAllLanguages((formats) => formats.formatTime('2027-04-08T19:38'));

  expect(texts).toEqual(['19:38', '7:38 PM', '19:38', '下午7:38', '오후 7:38', '19:38']);
});

test('formats a time just after midnight', () => {
  const texts = formatInAllLanguages((formats) => formats.formatTime('2027-04-08T00:05'));

  expect(texts).toEqual(['0:05', '12:05 AM', '00:05', '上午12:05', '오전 12:05', '0:05']);
});

test('formats a list timestamp of yesterday', () => {
  const texts = formatInAllLanguages((formats) => formats.formatListTimestamp('2027-04-07T09:00'));

  expect(texts).toEqual(['昨日', 'Yesterday', '昨天', '昨天', '어제', 'Ayer']);
});

test('formats a list timestamp within 6 days', () => {
  const texts = formatInAllLanguages((formats) => formats.formatListTimestamp('2027-04-02T09:00'));

  expect(texts).toEqual(['金曜日', 'Fri', '周五', '週五', '금요일', 'vie']);
});

test('formats a list timestamp of 7 days ago', () => {
  const texts = formatInAllLanguages((formats) => formats.formatListTimestamp('2027-04-01T23:00'));

  expect(texts).toEqual(['4月1日', 'Apr 1', '4月1日', '4月1日', '4월 1일', '1 abr']);
});

test('formats a list timestamp of another year', () => {
  const texts = formatInAllLanguages((formats) => formats.formatListTimestamp('2026-12-31T09:00'));

  expect(texts).toEqual([
    '2026年12月31日',
    'Dec 31, 2026',
    '2026年12月31日',
    '2026年12月31日',
    '2026년 12월 31일',
    '31 dic 2026',
  ]);
});

test('formats the date separator of today', () => {
  const texts = formatInAllLanguages((formats) => formats.formatDateSeparator(NOW));

  expect(texts).toEqual(['今日', 'Today', '今天', '今天', '오늘', 'Hoy']);
});

test('formats a date separator of another year', () => {
  const texts = formatInAllLanguages((formats) => formats.formatDateSeparator('2026-12-31T09:00'));

  expect(texts).toEqual([
    '2026年12月31日(木)',
    'Thu, Dec 31, 2026',
    '2026年12月31日周四',
    '2026年12月31日週四',
    '2026년 12월 31일 (목)',
    'jue, 31 dic 2026',
  ]);
});

test('formats a weekday date', () => {
  const texts = formatInAllLanguages((formats) => formats.formatWeekdayDate(NOW));

  expect(texts).toEqual([
    '4月8日(木)',
    'Thu, Apr 8',
    '4月8日周四',
    '4月8日週四',
    '4월 8일 (목)',
    'jue, 8 abr',
  ]);
});

test('formats a date field', () => {
  const texts = formatInAllLanguages((formats) => formats.formatDateField('2027-04-10T14:00'));

  expect(texts).toEqual([
    '2027年4月10日(土)',
    'Sat, Apr 10, 2027',
    '2027年4月10日周六',
    '2027年4月10日週六',
    '2027년 4월 10일 (토)',
    'sáb, 10 abr 2027',
  ]);
});

test('formats a read time', () => {
  const texts = formatInAllLanguages((formats) => formats.formatDayTime('2027-04-08T19:36'));

  expect(texts).toEqual([
    '今日 19:36',
    'Today, 7:36 PM',
    '今天 19:36',
    '今天 下午7:36',
    '오늘 오후 7:36',
    'Hoy, 19:36',
  ]);
});

test('formats a full date and time', () => {
  const texts = formatInAllLanguages((formats) => formats.formatFullDateTime('2027-04-08T11:30'));

  expect(texts).toEqual([
    '2027年4月8日(木) 11:30',
    'Thu, Apr 8, 2027 at 11:30 AM',
    '2027年4月8日周四 11:30',
    '2027年4月8日週四 上午11:30',
    '2027년 4월 8일 (목) 오전 11:30',
    'jue, 8 abr 2027, 11:30',
  ]);
});

test('formats elapsed minutes', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatElapsedTime('2027-04-08T19:30', NOW),
  );

  expect(texts).toEqual([
    '12分前',
    '12 min ago',
    '12 分钟前',
    '12 分鐘前',
    '12분 전',
    'Hace 12 min',
  ]);
});

test('formats elapsed hours', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatElapsedTime('2027-04-08T17:00', NOW),
  );

  expect(texts).toEqual(['2時間前', '2 h ago', '2 小时前', '2 小時前', '2시간 전', 'Hace 2 h']);
});

test('formats an invite expiry', () => {
  const texts = formatInAllLanguages((formats) => formats.formatInviteExpiry('2027-04-15T19:40'));

  expect(texts).toEqual([
    '4月15日(木) 19:40まで有効',
    'Expires Thu, Apr 15 at 7:40 PM',
    '有效期至 4月15日周四 19:40',
    '有效期限至 4月15日週四 下午7:40',
    '4월 15일 (목) 오후 7:40까지 유효',
    'Caduca el jue, 15 abr, 19:40',
  ]);
});

test('formats a joined date', () => {
  const texts = formatInAllLanguages((formats) => formats.formatJoinedDate('2027-01-12T09:00'));

  expect(texts).toEqual([
    '1月12日に参加',
    'Joined Jan 12',
    '1月12日加入',
    '1月12日加入',
    '1월 12일 참여',
    'Se unió el 12 ene',
  ]);
});

test('formats a meeting badge', () => {
  const texts = formatInAllLanguages((formats) => formats.formatMeetingBadge('2027-04-18T09:30'));

  expect(texts).toEqual([
    '4月18日(日) 9:30',
    'Sun, Apr 18 · 9:30 AM',
    '4月18日周日 09:30',
    '4月18日週日 上午9:30',
    '4월 18일 (일) 오전 9:30',
    'dom, 18 abr · 9:30',
  ]);
});

test('formats a meeting badge for tomorrow', () => {
  const texts = formatInAllLanguages((formats) => formats.formatMeetingBadge('2027-04-09T19:00'));

  expect(texts).toEqual([
    '明日 19:00',
    'Tomorrow · 7:00 PM',
    '明天 19:00',
    '明天 下午7:00',
    '내일 오후 7:00',
    'Mañana · 19:00',
  ]);
});

test('formats a weekday and time', () => {
  const texts = formatInAllLanguages((formats) => formats.formatWeekdayTime('2027-04-10T14:00'));

  expect(texts).toEqual([
    '土曜日 14:00',
    'Sat, 2:00 PM',
    '周六 14:00',
    '週六 下午2:00',
    '토요일 오후 2:00',
    'sáb, 14:00',
  ]);
});

test('formats a meeting within one afternoon', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatMeetingSchedule({ startsAt: '2027-04-10T14:00', endsAt: '2027-04-10T17:00' }),
  );

  expect(texts).toEqual([
    '4月10日(土) 14:00〜17:00',
    'Saturday, April 10 · 2:00 – 5:00 PM',
    '4月10日星期六 14:00 – 17:00',
    '4月10日星期六 下午2:00 – 5:00',
    '4월 10일 토요일 오후 2:00 ~ 5:00',
    'sábado, 10 de abril · 14:00 – 17:00',
  ]);
});

test('formats a meeting that spans noon', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatMeetingSchedule({ startsAt: '2027-04-10T10:00', endsAt: '2027-04-10T12:00' }),
  );

  expect(texts).toEqual([
    '4月10日(土) 10:00〜12:00',
    'Saturday, April 10 · 10:00 AM – 12:00 PM',
    '4月10日星期六 10:00 – 12:00',
    '4月10日星期六 上午10:00 – 下午12:00',
    '4월 10일 토요일 오전 10:00 ~ 오후 12:00',
    'sábado, 10 de abril · 10:00 – 12:00',
  ]);
});

test('formats a meeting that ends on another day', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatMeetingSchedule({ startsAt: '2027-04-10T22:00', endsAt: '2027-04-11T01:00' }),
  );

  expect(texts).toEqual([
    '4月10日(土) 22:00〜4月11日(日) 1:00',
    'Sat, Apr 10 · 10:00 PM – Sun, Apr 11 · 1:00 AM',
    '4月10日周六 22:00 – 4月11日周日 01:00',
    '4月10日週六 下午10:00 – 4月11日週日 上午1:00',
    '4월 10일 (토) 오후 10:00 ~ 4월 11일 (일) 오전 1:00',
    'sáb, 10 abr · 22:00 – dom, 11 abr · 1:00',
  ]);
});

test('formats a meeting of next year with no end', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatMeetingSchedule({ startsAt: '2028-01-08T14:00', endsAt: null }),
  );

  expect(texts).toEqual([
    '2028年1月8日(土) 14:00',
    'Saturday, January 8, 2028 · 2:00 PM',
    '2028年1月8日星期六 14:00',
    '2028年1月8日星期六 下午2:00',
    '2028년 1월 8일 토요일 오후 2:00',
    'sábado, 8 de enero de 2028 · 14:00',
  ]);
});

test('formats a meeting in its own time zone', () => {
  const texts = formatInAllLanguages((formats) =>
    formats.formatMeetingTimeZone({ startsAt: '2027-04-10T20:00', timeZone: 'Asia/Tokyo' }),
  );

  expect(texts).toEqual([
    '現地時間（GMT+9）：4月11日(日) 9:00',
    'Meeting’s time zone (GMT+9): Sun, Apr 11 · 9:00 AM',
    '聚会当地时间（GMT+9）：4月11日周日 09:00',
    '聚會當地時間（GMT+9）：4月11日週日 上午9:00',
    '현지 시간(GMT+9): 4월 11일 (일) 오전 9:00',
    'Hora del lugar (GMT+9): dom, 11 abr · 9:00',
  ]);
});

test('formats a future relative day', () => {
  const texts = formatInAllLanguages((formats) => formats.formatRelativeDay('2027-04-10T14:00'));

  expect(texts).toEqual(['2日後', 'In 2 days', '2 天后', '2 天後', '2일 후', 'Dentro de 2 días']);
});

test('formats a past relative day', () => {
  const texts = formatInAllLanguages((formats) => formats.formatRelativeDay('2027-04-05T23:00'));

  expect(texts).toEqual(['3日前', '3 days ago', '3 天前', '3 天前', '3일 전', 'Hace 3 días']);
});

test('formats a date tile', () => {
  const tiles = formatInAllLanguages((formats) => formats.formatDateTile('2027-04-10T14:00'));

  expect(tiles).toEqual(
    ['4月', 'APR', '4月', '4月', '4월', 'ABR'].map((month) => ({ month, day: '10' })),
  );
});
