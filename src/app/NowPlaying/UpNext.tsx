import type { ReactElement } from 'react';
import Label from '@components/Label';
import { selectTimetable } from '@store/selectors';
import { useAppSelector } from '@store/store';
import { startText } from '@utils/timeText';
import { ON_NOW } from '@utils/wording';

export default function UpNext(): ReactElement | null {
  const timetable = useAppSelector(selectTimetable);
  if (!timetable?.next) {
    return null;
  }
  const { next, minute } = timetable;
  return (
    <Label centered>
      {ON_NOW.next(next.airing.show.title, startText(next.start, minute))}
    </Label>
  );
}
