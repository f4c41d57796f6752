import { createApi } from '@/services/api';
import { ApiError } from '@/services/api-error';
import type { Transport } from '@/services/api-transport';
import type { Credentials } from '@/services/token-types';
import type { SignedIn } from '@roundbrush/core/api/accounts';
import type { Device } from './device';
import { wipe } from './disk/engine';
import { createTurns } from './in-turn';
import { type OpenDiary, openDiary } from './open-diary';
import { accountSlice, createState } from './state';

const { changed } = accountSlice.actions;

const nobody: Credentials = { user: null, token: null, retired: [] };

/** The keychain is meant for small values. */
const RETIRED_AT_MOST = 4;

const isUnauthorized = (error: unknown) =>
  error instanceof ApiError && error.status === 401;

export type Store = ReturnType<typeof createStore>;

/** The account on this phone, and the diary that is open for it. */
export function createStore(device: Device) {
  const state = createState();
  const inTurn = createTurns();
  const publicApi = createApi(device.transport);
  let credentials = nobody;
  let open: OpenDiary | null = null;
  let lastOpened: OpenDiary | null = null;

  /** Calls as one user, and never with the token of whoever signs in next. */
  const signedInAs =
    (userId: () => string | undefined): Transport =>
    async (call) => {
      const { user, token } = credentials;
      if (!token || user?.id !== userId()) {
        throw new ApiError(401, {
          code: 'signed_out',
          message: 'Sign in to go on.',
        });
      }
      try {
        return await device.transport({ ...call, token });
      } catch (error) {
        if (isUnauthorized(error)) void inTurn(() => expire(token));
        throw error;
      }
    };
  const api = createApi(signedInAs(() => credentials.user?.id));

  async function closeDiary() {
    const closing = open;
    open = null;
    await closing?.close();
  }

  /** Opens or closes the diary to suit the credentials. */
  async function follow(next: Credentials) {
    credentials = next;
    const { user, token } = next;
    if (!user || !token) {
      state.dispatch(
        changed({ stage: 'signed-out', user, expired: user !== null }),
      );
      return closeDiary();
    }
    if (open?.userId === user.id) return;
    if (open) state.dispatch(changed({ stage: 'starting' }));
    await closeDiary();
    try {
      const ownApi = createApi(signedInAs(() => user.id));
      lastOpened = open = await openDiary(device, ownApi, state, user.id);
      state.dispatch(changed({ user, expired: false }));
      open.show();
    } catch {
      await closeDiary();
      state.dispatch(changed({ stage: 'unreadable', user, expired: false }));
    }
  }

  async function keep(change: Partial<Credentials>) {
    const next = { ...credentials, ...change };
    try {
      await device.tokens.write(next);
    } catch {
      throw new ApiError(0, {
        code: 'not_stored',
        message:
          'This phone could not store the change. Free some space and try again.',
      });
    }
    await follow(next);
  }

  async function expire(token: string) {
    // A change of password may have replaced the token meanwhile.
    if (credentials.token !== token) return;
    await keep({ token: null }).catch(() =>
      follow({ ...credentials, token: null }),
    );
  }

  async function load() {
    try {
      await follow((await device.tokens.read()) ?? nobody);
    } catch {
      state.dispatch(changed({ stage: 'unreadable' }));
    }
  }

  /** Has the server end the tokens signed out here. One that fails waits. */
  async function endRetired() {
    for (const token of await inTurn(() => credentials.retired)) {
      const ended = await publicApi
        .signOut(token)
        .then(() => true, isUnauthorized);
      if (!ended) return;
      await inTurn(() =>
        keep({
          retired: credentials.retired.filter((other) => other !== token),
        }),
      ).catch(() => {});
    }
  }

  const entering =
    <Body>(call: (body: Body) => Promise<SignedIn>) =>
    (body: Body) =>
      inTurn(async () => {
        const { user, token } = await call(body);
        await keep({ user, token });
      });

  async function wipeDiary() {
    await closeDiary();
    if (credentials.user) await wipe(device.storage, credentials.user.id);
  }

  const account = {
    signIn: entering(publicApi.signIn),
    signUp: entering(publicApi.signUp),
    requestReset: publicApi.requestReset,
    reset: entering(publicApi.reset),
    changePassword: entering(api.changePassword),

    /** Works offline. The diary and its unsent writes stay for this user. */
    async signOut() {
      await inTurn(() => {
        const { token, retired } = credentials;
        return keep({
          ...nobody,
          retired: retired.concat(token ?? []).slice(-RETIRED_AT_MOST),
        });
      });
      void endRetired();
    },

    deleteAccount: (body: Parameters<typeof api.deleteAccount>[0]) =>
      inTurn(async () => {
        await api.deleteAccount(body);
        await wipeDiary().finally(() => keep({ user: null, token: null }));
      }),
  };

  return {
    state,
    account,
    geography: api.geography,

    /** Still the last diary after sign-out, for screens that are on their way out. */
    opened: () => lastOpened,

    /** Tries again to open a diary that could not be read. */
    reopen: () => inTurn(load),

    /** Gives up an unreadable copy, and fetches the diary from the server. */
    startAfresh: () => inTurn(() => wipeDiary().then(load)),

    /** Returns the way to stop. */
    start() {
      void inTurn(load);
      const watchers = [
        device.tokens.watch?.(() => void inTurn(load)),
        device.watchConnection((connected) => connected && void endRetired()),
      ];
      return () => {
        for (const unwatch of watchers) unwatch?.();
        return inTurn(closeDiary);
      };
    },
  };
}
