import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function formatDate(date: Date | string): string {
  return format(date, new Date(date).getFullYear() === new Date().getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

export function formatMoment(stamp: string, today: number): string {
  const day = ['Today', 'Yesterday'][differenceInCalendarDays(today, stamp)] ?? formatDate(stamp);
  return `${day}, ${format(stamp, 'h:mm a')}`;
}

const numbers = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return numbers.format(count);
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function formatChange(change: number): string {
  return change === 0 ? 'Same' : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}`;
}

export function formatSinceLast(change: number): string {
  return `${formatChange(change)} ${change === 0 ? 'as' : 'from'} last time`;
}

/** A chart of scores in words. `span` is what they cover, such as "12 answers". */
export function describeTrend(values: readonly string[], span: string): string {
  if (values.length === 0) return 'No graded answers to chart here yet.';
  return values.length === 1
    ? `${values[0]} after ${span}.`
    : `From ${values[0]} to ${values.at(-1)} over ${span}.`;
}
