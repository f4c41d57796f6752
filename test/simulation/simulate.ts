import { references, tableNames } from '@roundbrush/core/records/tables';
import { DAY_MS, MINUTE_MS } from '@roundbrush/core/time/calendar';
import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { createDice, type Dice } from './dice';
import { createHairdresser } from './hairdresser';
import { Ledger } from './ledger';
import { Phone } from './phone';
import type { Server } from './server';

const STEPS = 120;
const CLOCK_ERRORS = [
  0,
  0,
  3 * MINUTE_MS,
  -60 * MINUTE_MS,
  400 * DAY_MS,
  -9000 * DAY_MS,
];

/** Everything that can befall a phone, the network or the server. */
const mishaps = (
  phone: Phone,
  server: Server,
  dice: Dice,
): [number, () => unknown][] => [
  [5, () => phone.deliver()],
  [3, () => phone.fail(dice.pick([0, 429, 503]))],
  [4, () => phone.deliver().then(() => phone.fail(0))],
  [2, () => phone.repeat()],
  [2, () => (phone.hardware.clockErrorMs = dice.pick(CLOCK_ERRORS))],
  [1, () => (phone.hardware.room = dice.below(4))],
  [4, () => (phone.hardware.room = Infinity)],
  [3, () => phone.run.killAfter(dice.below(8))],
  [0.5, () => phone.restart()],
  [0.5, () => void phone.store.account.signOut()],
  [0.4, server.endTokens],
  [1.5, server.backUp],
];

/** With the troubles over, syncs until no phone has anything left to send. */
async function calmDown(phones: Phone[]) {
  for (const phone of phones) {
    phone.hardware.room = Infinity;
    phone.run.killAfter(Infinity);
  }
  for (let pass = 0, quiet = 0; quiet < 2; pass++, quiet++) {
    assert(pass < 20, 'the phones never come to rest');
    for (const phone of phones) {
      phone.signInIfOut();
      phone.run.fireTimers();
      await settle();
      for (let calls = 0; phone.requests.length > 0; calls++) {
        assert(calls < 50, 'a phone never stops calling');
        if (calls > 0 || (phone.requests[0].call.body as any)?.writes?.length)
          quiet = 0;
        await phone.complete();
      }
      if (!phone.open) quiet = 0;
    }
  }
}

const byId = (rows: { id: string }[]) =>
  new Map(rows.map((row) => [row.id, row]));

async function checkConvergence(server: Server, phones: Phone[]) {
  const records = await server.records();
  const liveIn = (table: string) =>
    records
      .filter((record) => record.table === table && !record.row.deleted)
      .map(({ row }) => row);
  for (const { diary } of phones.map((phone) => phone.open!)) {
    for (const table of tableNames)
      assert.deepEqual(byId(diary.rows(table)), byId(liveIn(table)));
    for (const { table, field, parent } of references) {
      for (const row of liveIn(table).filter((each) => each[field])) {
        assert(
          diary.row(parent, row[field]),
          `a row of ${table} has lost its ${field}`,
        );
        assert(
          byId(diary.rowsOf(table, field, row[field])).has(row.id),
          'an index misses a row',
        );
      }
    }
  }
  return byId(records.map(({ row }) => row));
}

/** Three phones share an account through a bad day. Throws if any data suffers. */
export async function simulate(
  server: Server,
  seed: number,
  count: (event: string) => void,
) {
  await server.reset();
  const dice = createDice(seed);
  const ledger = new Ledger(count);
  const nextEdits = createHairdresser(dice);
  const phones = [1, 2, 3].map(() => new Phone(server, dice, ledger));
  await settle();
  await calmDown(phones);

  function work({ open }: Phone) {
    if (!open) return;
    const edits = nextEdits(open.diary);
    ledger.saving(open.diary, edits, open.save(edits));
  }

  function restore() {
    // No network holds a request back for as long as a restore takes.
    for (const { history } of phones) history.length = 0;
    ledger.restored();
    return server.restore();
  }

  for (let step = 0; step < STEPS; step++) {
    const phone = dice.pick(phones);
    server.clock.now += dice.below(
      dice.below(20) === 0 ? 120 * MINUTE_MS : 3000,
    );
    phone.signInIfOut();
    await dice.oneOf([
      [30, () => work(phone)],
      [45, () => phone.complete()],
      [8, () => phone.run.fireTimers()],
      [0.6, restore],
      ...mishaps(phone, server, dice),
    ]);
    await settle();
    if (phone.run.killed()) {
      count('killed');
      phone.restart();
      await settle();
    }
    assert.notEqual(phone.stage, 'unreadable');
  }

  await calmDown(phones);
  // One phone is judged by its disk, and the others by their memory.
  phones[0].restart();
  await settle();
  const final = await checkConvergence(server, phones);
  ledger.check(
    final,
    phones.flatMap((phone) => phone.store.state.getState().sync.refusals),
  );
}
