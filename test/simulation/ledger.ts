import { ApiError } from '@/services/api-error';
import type { Answer, Call } from '@/services/api-transport';
import type { Diary } from '@/store/diary/diary';
import type { Refusal } from '@/store/disk/stored';
import type { Edit } from '@/store/edits';
import assert from 'node:assert/strict';

/** Merges and deletions move these without an edit of the row. */
const links = ['clientId', 'appointmentId'];

interface Save {
  edits: Edit[];
  /** Each row as the phone showed it at the edit. */
  seen: any[];
  /** Stays `unknown` if the app was killed meanwhile. */
  outcome: 'saved' | 'failed' | 'unknown';
}

/** What the hairdresser did and was told, to judge the end by. */
export class Ledger {
  private readonly saves: Save[] = [];
  /** `id field`, for each field of a write whose conflict raised a toast. */
  private readonly announced = new Set<string>();

  /** The same, for each write that the server let win over another. */
  private readonly overrides = new Set<string>();
  private forgottenOverrides = new Set<string>();

  constructor(readonly count: (event: string) => void) {}

  saving(diary: Diary, edits: Edit[], result: Promise<void>) {
    const seen = edits.map(({ table, id }) => diary.row(table, id));
    const save: Save = { edits, seen, outcome: 'unknown' };
    this.saves.push(save);
    result.then(
      () => this.count((save.outcome = 'saved')),
      () => this.count((save.outcome = 'failed')),
    );
  }

  /** The server has answered, though the phone may never hear it. */
  decided(call: Call, answer: Answer | ApiError) {
    (answer as any).body?.results?.forEach(
      ({ outcome }: any, index: number) => {
        const { id, fields = {} } = (call.body as any).writes[index];
        if (outcome !== 'overrode') return;
        for (const name of Object.keys(fields))
          this.overrides.add(`${id} ${name}`);
      },
    );
  }

  /** If a reply was lost before this, the server can no longer repeat its news. */
  restored() {
    this.forgottenOverrides = new Set(this.overrides);
  }

  /** The one known gap: the newer edit won, and only the restore was announced. */
  private toastLost(key: string) {
    const lost = this.forgottenOverrides.has(key);
    if (lost) this.count('toast lost to a restore');
    return lost;
  }

  answered(call: Call, answer: Answer | ApiError, toasted: boolean) {
    if (answer instanceof ApiError) return this.count(String(answer.status));
    const { restored, results = [] } = answer.body as any;
    if (restored) this.count('restored');
    results.forEach(({ outcome, row }: any, index: number) => {
      this.count(outcome);
      const { id, reoffer, fields = {} } = (call.body as any).writes[index];
      for (const name of Object.keys(fields)) {
        const contested = reoffer
          ? row?.[name] !== fields[name]
          : outcome === 'conflict' || outcome === 'overrode';
        if (contested && toasted) this.announced.add(`${id} ${name}`);
      }
    });
  }

  /** Fails unless each saved value stands, or went in a way that the user saw. */
  check(final: Map<string, any>, refusals: Refusal[]) {
    const made = this.saves
      .filter((save) => save.outcome !== 'failed')
      .flatMap(({ edits, seen }) =>
        edits.map((edit, index): any => ({ ...edit, seen: seen[index] })),
      );
    const removalsOf = (id: string) =>
      made.filter((edit) => edit.kind === 'remove' && edit.id === id);

    /** The client was deleted outright, or merged into one who was. */
    function deletedOutright(id: string, passed: string[] = []): boolean {
      if (passed.includes(id)) return false;
      return removalsOf(id).some(
        ({ mergeInto }) =>
          !mergeInto || deletedOutright(mergeInto, [...passed, id]),
      );
    }
    const deletedByUser = (id: string) =>
      removalsOf(id).length > 0 ||
      deletedOutright(
        made.find((edit) => edit.kind === 'create' && edit.id === id).fields
          .clientId,
      );

    const accountedFor = (id: string, name: string, value: unknown) =>
      final.get(id)?.[name] === value ||
      (final.get(id)?.deleted && deletedByUser(id)) ||
      made.some(
        (edit) =>
          edit.id === id && edit.fields?.[name] && edit.seen?.[name] === value,
      ) ||
      (!final.get(id)?.deleted && this.announced.has(`${id} ${name}`)) ||
      refusals.some(
        ({ write }: any) => write.id === id && write.fields?.[name] === value,
      );

    for (const { edits, outcome } of this.saves) {
      const puts = edits.filter(
        (edit) => edit.kind !== 'remove' && edit.table !== 'travel-legs',
      ) as any[];
      const traced = puts.filter(
        ({ id }) =>
          final.has(id) || refusals.some(({ write }) => write.id === id),
      );
      assert(
        traced.length === 0 || traced.length === puts.length,
        'half a save was stored',
      );

      for (const { kind, table, id, fields } of puts) {
        for (const [name, value] of Object.entries(fields)) {
          const what = `${kind} ${table} ${id} ${name}=${value}`;
          if (outcome === 'failed')
            assert(
              final.get(id)?.[name] !== value,
              `failed, yet stored: ${what}`,
            );
          if (outcome === 'saved' && !links.includes(name)) {
            assert(
              accountedFor(id, name, value) ||
                (!final.get(id)?.deleted && this.toastLost(`${id} ${name}`)),
              `saved, then lost unannounced: ${what}`,
            );
          }
        }
      }
    }

    for (const { edits } of this.saves.filter(
      (save) => save.outcome === 'saved',
    )) {
      for (const { kind, id, mergeInto } of edits as any[]) {
        if (kind === 'remove' && !mergeInto)
          assert(final.get(id)?.deleted, `deleted, yet back: ${id}`);
      }
    }
  }
}
