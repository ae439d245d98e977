import { formatRelativeTime } from './formatRelativeTime.js';

const SATURDAY_NOON = new Date('2026-03-14T12:00').getTime();

it.each([
  ['2026-03-14T12:05', 'Just now'],
  ['2026-03-14T11:59', '1 minute ago'],
  ['2026-03-14T09:30', '2 hours ago'],
  ['2026-03-13T08:00', 'Yesterday'],
  ['2026-03-10T23:00', 'Tuesday'],
  ['2026-01-02T10:00', 'Jan 2'],
  ['2025-12-31T10:00', 'Dec 31, 2025'],
])('formats %s as "%s"', (localTime, expectedText) => {
  expect(formatRelativeTime(new Date(localTime).getTime(), SATURDAY_NOON)).toBe(expectedText);
});
