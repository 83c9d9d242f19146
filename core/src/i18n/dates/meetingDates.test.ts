import { beforeEach, expect, test, vi } from 'vitest';

import { formatInAllLanguages } from '../tests/formatInAllLanguages';

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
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
    '現地時間（GMT+9）\n4月11日(日) 9:00',
    'Meeting’s time zone (GMT+9)\nSun, Apr 11 · 9:00 AM',
    '聚会当地时间（GMT+9）\n4月11日周日 09:00',
    '聚會當地時間（GMT+9）\n4月11日週日 上午9:00',
    '현지 시간(GMT+9)\n4월 11일 (일) 오전 9:00',
    'Hora del lugar (GMT+9)\ndom, 11 abr · 9:00',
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
