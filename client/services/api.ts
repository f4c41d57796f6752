import type * as accounts from '@roundbrush/core/api/accounts';
import type * as geography from '@roundbrush/core/api/geography';
import type {
  EssentialsReply,
  SyncReply,
  SyncRequest,
} from '@roundbrush/core/api/sync';
import type { z } from 'zod';
import type { Call, Transport } from './api-transport';

/** Every call of the server's API, typed. */
export function createApi(send: Transport) {
  const get =
    <Reply>(path: string) =>
    async () =>
      (await send({ method: 'GET', path })).body as Reply;
  const call =
    <Body extends z.ZodType, Reply>(
      path: string,
      method: Call['method'] = 'POST',
    ) =>
    async (body: z.input<Body>) =>
      (await send({ method, path, body })).body as Reply;

  return {
    signUp: call<typeof accounts.signUpBody, accounts.SignedIn>(
      '/auth/sign-up',
    ),
    signIn: call<typeof accounts.signInBody, accounts.SignedIn>(
      '/auth/sign-in',
    ),
    signOut: (token: string) =>
      send({ method: 'POST', path: '/auth/sign-out', token }),
    requestReset: call<typeof accounts.resetRequestBody, void>(
      '/auth/reset-request',
    ),
    reset: call<typeof accounts.resetBody, accounts.SignedIn>('/auth/reset'),
    changePassword: call<typeof accounts.changePasswordBody, accounts.SignedIn>(
      '/account/password',
    ),
    deleteAccount: call<typeof accounts.deleteAccountBody, void>(
      '/account',
      'DELETE',
    ),

    essentials: get<EssentialsReply>('/sync/essentials'),
    async sync(body: SyncRequest) {
      const answer = await send({ method: 'POST', path: '/sync', body });
      return { reply: answer.body as SyncReply, serverTime: answer.serverTime };
    },

    geography: {
      map: get<geography.MapReply>('/map'),
      geocode: call<typeof geography.geocodeBody, geography.GeocodeReply>(
        '/geocode',
      ),
      geocodeBatch: call<
        typeof geography.geocodeBatchBody,
        geography.GeocodeBatchReply
      >('/geocode/batch'),
      suggest: call<typeof geography.geocodeBody, geography.SuggestReply>(
        '/suggest',
      ),
      legs: call<typeof geography.legsBody, geography.LegsReply>('/legs'),
      drives: call<typeof geography.drivesBody, geography.DrivesReply>(
        '/drives',
      ),
    },
  };
}

export type Api = ReturnType<typeof createApi>;
export type GeographyApi = Api['geography'];
