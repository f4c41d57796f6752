import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { databaseForTest, serverForTest } from './support/api';
import { signUp } from './support/calls';
import { newClient, newVisit } from './support/samples';

const rounds = Number(process.env.KILL_ROUNDS ?? 5);

test(
  `${rounds} rounds of kill -9 lose no acknowledged write`,
  { timeout: rounds * 60_000 },
  async () => {
    const server = await serverForTest((await databaseForTest()).env);
    const account = await signUp(server.url);
    const phones = [1, 2, 3].map(() => account.anotherPhone());
    const acknowledged = [];
    const unanswered = [];

    async function writeUntilKilled(phone, onAnswer: () => void) {
      for (;;) {
        const client = newClient();
        const batch = [client, newVisit(client), newVisit(client)];
        // fetch reports a lost connection as a TypeError with a cause.
        const reply = await phone.sync(batch).catch((error) => {
          if (!error.cause) throw error;
        });
        if (!reply) return unanswered.push(batch);
        expect(reply.restored).toBe(false);
        acknowledged.push(...batch);
        onAnswer();
      }
    }

    for (let round = 0; round < rounds; round++) {
      let killing;
      const killSoon = () =>
        (killing ??= setTimeout((round * 37) % 150).then(() =>
          server.stop('SIGKILL'),
        ));
      await Promise.all(
        phones.map((phone) => writeUntilKilled(phone, killSoon)),
      );
      await killing;
      await server.start();
    }

    await account.pull();
    expect(acknowledged.length).toBeGreaterThanOrEqual(rounds * 3);
    expect(acknowledged.filter((write) => !account.row(write))).toEqual([]);
    for (const batch of unanswered) {
      expect([0, batch.length]).toContain(batch.filter(account.row).length);
    }
    for (const phone of phones) {
      expect((await phone.pull()).size).toBe(account.rows.size);
    }
  },
);
