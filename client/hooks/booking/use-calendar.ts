import { calendarOf } from '@roundbrush/core/booking/availability';
import type { Span } from '@roundbrush/core/time/zone';
import { useEffect, useMemo, useState } from 'react';
import { type Diary, useDiary, useProfile, useRows } from '../use-records';

const readerOf = (diary: Diary) => ({
  visitsIn: (span: Span) => diary.visitsIn(span),
});

/** Hours, blocked periods and the visits of any date. New when any changes. */
export function useCalendar() {
  const diary = useDiary();
  const profile = useProfile();
  const hours = useRows('working-hours');
  const blocked = useRows('blocked-periods');
  const [reader, setReader] = useState(() => readerOf(diary));

  useEffect(
    () =>
      diary.subscribe((changes) => {
        if (changes.some(({ table }) => table === 'appointments'))
          setReader(readerOf(diary));
      }),
    [diary],
  );

  return useMemo(
    () => calendarOf({ profile, hours, blocked, ...reader }),
    [profile, hours, blocked, reader],
  );
}
