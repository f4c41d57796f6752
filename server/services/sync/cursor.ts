import { invalid } from '../../problem';

export interface Cursor {
  /** The stamp of the last row handed over. */
  position: number;
  /** The user's newest stamp at the time, and the run that gave it out. */
  head: number;
  run: string;
  issuedAt: number;
}

const start: Cursor = { position: 0, head: 0, run: '', issuedAt: 0 };

export const formatCursor = ({ position, head, issuedAt, run }: Cursor) =>
  [position, head, issuedAt, run].join('.');

export function parseCursor(text: string | null | undefined): Cursor {
  if (!text) return start;
  const parts = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([\w-]{0,32})$/.exec(
    text,
  );
  if (!parts) throw invalid({ cursor: 'This server gave out no such cursor' });
  return {
    position: Number(parts[1]),
    head: Number(parts[2]),
    issuedAt: Number(parts[3]),
    run: parts[4]!,
  };
}
