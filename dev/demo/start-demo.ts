import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SignedIn } from '@roundbrush/core/api/accounts';
import type { MapReply } from '@roundbrush/core/api/geography';
import { buildWeb } from '../../scripts/builds';
import { root } from '../../scripts/export-app';
import { madeUpAddresses } from '../map/index';
import { serve } from '../serve';
import { sampleDiary } from './diary';
import { catchMail } from './mail-catcher';
import { apiCaller, upload } from './upload';

export const demoLogin = {
  email: 'robin@example.com',
  password: 'roundbrush-demo',
};

/** Starts a server whose data is made anew: one account, with a diary around `now`. */
export async function startDemo(now: number, timeZone: string, settings = {}) {
  const DATA_DIR = join(root, '.cache/demo-data');
  rmSync(DATA_DIR, { recursive: true, force: true });
  await buildWeb();
  const mail = await catchMail((to, { subject, text }) =>
    console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`),
  );
  // Empty values keep the demo away from whatever a .env file points to.
  const url = await serve({
    DATA_DIR,
    LOG_LEVEL: 'warn',
    SMTP_URL: mail.url,
    DATABASE_URL: '',
    VALHALLA_URL: '',
    PHOTON_URL: '',
    ...settings,
  });

  const { token, user } = await apiCaller(url)<SignedIn>(
    'POST',
    '/auth/sign-up',
    demoLogin,
  );
  const call = apiCaller(url, token);
  const { map } = await call<MapReply>('GET', '/map');
  const size = { clients: 96, visits: 300, perDay: 4 };
  await upload(
    call,
    sampleDiary({
      ...size,
      userId: user.id,
      places: madeUpAddresses(),
      mapId: map?.id,
      now,
      timeZone,
      seed: 'demo',
    }),
  );
  return url;
}
