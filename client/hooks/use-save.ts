import { newId } from '@/services/ids';
import * as edits from '@/store/edits';
import type { NewFields, TableName } from '@roundbrush/core/records/tables';
import { useOpenDiary } from './use-store';

export { type Edit, remove, type Save, update } from '@/store/edits';
export { SaveError } from '@/store/plan-write';
export { newId };

export const create = <T extends TableName>(
  table: T,
  fields: NewFields<T>,
  id: string = newId(),
) => edits.create(table, fields, id);

export const useSave = () => useOpenDiary().save;
