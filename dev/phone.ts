// The server and Metro, for a development build on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expoCli, expoSettings, root } from '../scripts/export-app';
import { serve } from './serve';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)
    ?.address;
if (!host) {
  console.error(
    'This computer is on no network. Join the one that the phone is on.',
  );
  process.exit(1);
}

const url = await serve({ HOST: host });
const metro = spawn(process.execPath, [expoCli, 'start', '--dev-client'], {
  cwd: join(root, 'client'),
  env: {
    ...process.env,
    ...expoSettings,
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
  stdio: 'inherit',
});
metro.on('close', (code) => process.exit(code ?? 1));
process.on('exit', () => metro.kill());
