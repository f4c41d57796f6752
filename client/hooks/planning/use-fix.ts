import { dayOf } from '@roundbrush/core/booking/availability';
import { fixFor } from '@roundbrush/core/planning/fix';
import { andMore } from '@roundbrush/core/planning/wording';
import { moveStop } from '@roundbrush/core/travel/move';
import { bookingPairs, type Pair } from '@roundbrush/core/travel/pairs';
import type { Leg } from '@roundbrush/core/travel/route';
import { travelOf } from '@roundbrush/core/travel/rule';
import type { Stop } from '@roundbrush/core/travel/stops';
import { useMemo } from 'react';
import { useCalendar } from '../booking/use-calendar';
import { showFailure, showSaved } from '../feedback';
import { useDrives } from '../use-drives';
import { useFormat } from '../use-format';
import { useNow } from '../use-now';
import { useDiary, useProfile, useRow } from '../use-records';
import { update, useSave } from '../use-save';

const noPairs: Pair[] = [];

/** The one move that clears a red flag, or null when nothing can be moved. */
export function useFix(leg: Leg) {
  const profile = useProfile();
  const diary = useDiary();
  const format = useFormat();
  const save = useSave();
  const now = useNow();
  const date = format.dateOf(leg.to.start);
  const calendar = useCalendar();
  const { drive } = useDrives(noPairs, [date]);

  const { fix, pairs } = useMemo(() => {
    const travel = travelOf(profile, drive);
    const fix = fixFor(leg, { ...calendar, ...travel }, now);
    if (!fix) return { fix, pairs: noPairs };
    const { stays } = dayOf(format.dateOf(fix.start), calendar);
    return { fix, pairs: bookingPairs(fix.stop.point, [stays], travel.home) };
  }, [leg, calendar, profile, drive, format, now]);
  // The move may rest on estimates: road times then confirm it or change it.
  useDrives(pairs, [date]);

  const client = useRow('clients', fix?.stop.visits[0].clientId);
  if (!fix) return null;

  function move(stop: Stop, start: number) {
    const visits = stop.visits.flatMap(
      ({ id }) => diary.row('appointments', id) ?? [],
    );
    return save(
      moveStop(visits, start).map(({ id, fields }) =>
        update('appointments', id, fields),
      ),
    );
  }

  const { stop, start } = fix;
  const who = andMore(client?.firstName ?? 'the visit', stop.visits);
  const day = format.dateOf(start);
  const when = `${day === date ? '' : `${format.day(day)}, `}${format.time(start)}`;
  const undo = () => void move(stop, stop.start).catch(showFailure);
  return {
    label: `Move ${who} to ${when}`,
    async apply() {
      await move(stop, start);
      showSaved({
        text: `Moved ${who} to ${when}. Let them know.`,
        action: { label: 'Undo', onPress: undo },
      });
    },
  };
}
