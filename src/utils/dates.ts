import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** "Today", "Yesterday" or "12 Dec 2026", in the phone's time zone. */
export function formatEditDate(isoDateTime: string, currentDate: Date): string {
  const dayCount = differenceInCalendarDays(currentDate, isoDateTime);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(isoDateTime, 'd MMM yyyy');
}
