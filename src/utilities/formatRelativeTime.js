import dayjs from 'dayjs';
import { formatCount } from './formatCount.js';

/** "Just now", "12 minutes ago", "2 hours ago", "Yesterday", "Tuesday", "Jan 2" or "Jan 2, 2025". */
export function formatRelativeTime(timeMs, nowMs = Date.now()) {
  const time = dayjs(timeMs);
  const now = dayjs(nowMs);
  const minuteCount = now.diff(time, 'minute');
  const hourCount = now.diff(time, 'hour');
  const calendarDayCount = now.startOf('day').diff(time.startOf('day'), 'day');

  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;
  if (calendarDayCount <= 1) return 'Yesterday';
  if (calendarDayCount < 7) return time.format('dddd');
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}
