// Rows are stored as the JSON that is sent, so answers are joined as text.
import { tableNames } from '@roundbrush/core/records/tables';
import type { Response } from 'express';
import type { Pulled } from '../services/sync/pull';

type Member = [name: string, json: string];

const objectJson = (members: Member[]) =>
  `{${members.map(([name, json]) => `${JSON.stringify(name)}:${json}`).join()}}`;

export const rowsJson = (rows: Pulled[]) =>
  `[${rows.map((row) => row.body).join()}]`;

export const changesJson = (rows: Pulled[]) =>
  objectJson(
    tableNames.flatMap((table): Member[] => {
      const own = rows.filter((row) => row.table_name === table);
      return own.length > 0 ? [[table, rowsJson(own)]] : [];
    }),
  );

/** Answers with one object: the members that are JSON already, and `values`. */
export function sendJoined(
  response: Response,
  ready: Record<string, string>,
  values: object = {},
) {
  const others = Object.entries(values).map(([name, value]): Member => [
    name,
    JSON.stringify(value),
  ]);
  response.type('json').send(objectJson([...Object.entries(ready), ...others]));
}
