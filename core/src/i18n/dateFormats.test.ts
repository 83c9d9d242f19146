import { beforeEach, expect, test, vi } from 'vitest';

import { formatInAllLanguages, NOW } from './tests/formatInAllLanguages';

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
