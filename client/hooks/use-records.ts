import type { Diary, IndexedField } from '@/store/diary/diary';
import type { TableName } from '@roundbrush/core/records/tables';
import type { Profile } from '@roundbrush/core/records/types';
import type { Span } from '@roundbrush/core/time/zone';
import { useSyncExternalStore } from 'react';
import { useOpenDiary, useOpenDiaryIfAny } from './use-store';

export type { Diary, DiaryListener, RowChange } from '@/store/diary/diary';

/** A stable reader for callbacks and keepers. It causes no renders. */
export const useDiary = () => useOpenDiary().diary;

function useRead<Result>(read: (diary: Diary) => Result) {
  const diary = useDiary();
  return useSyncExternalStore(diary.subscribe, () => read(diary));
}

export const useRow = <T extends TableName>(
  table: T,
  id: string | null | undefined,
) => useRead((diary) => diary.row(table, id));

export const useRows = <T extends TableName>(table: T) =>
  useRead((diary) => diary.rows(table));

export const useRowsOf = <T extends TableName>(
  table: T,
  field: IndexedField,
  value: string | null | undefined,
) => useRead((diary) => diary.rowsOf(table, field, value));

export const useVisitsIn = (span: Span) =>
  useRead((diary) => diary.visitsIn(span));

const neverChanges = () => () => {};

/** For what is also shown before sign-in or during Setup. */
export function useProfileIfAny() {
  const diary = useOpenDiaryIfAny()?.diary;
  return useSyncExternalStore(diary?.subscribe ?? neverChanges, () =>
    diary?.profile(),
  );
}

/** For screens of the `ready` stage, where there always is a profile. */
export const useProfile = () => useProfileIfAny() as Profile;
