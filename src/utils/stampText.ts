import { format } from 'date-fns/format';

// Apart from timeText, so that start-up does not load date-fns' formatter.

/** An ISO datetime on the phone's clock. */
export function stampText(iso: string): string {
  return format(new Date(iso), 'EEE d MMM, HH:mm');
}
