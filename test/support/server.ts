// Runs the real server and its commands as processes. `program` is what Node
// is given to run: the source, unless a benchmark names the built file.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

type Env = Record<string, string | undefined>;

const cli = fileURLToPath(new URL('../../server/cli.ts', import.meta.url));
const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const fromSource = ['--import', tsx, cli];

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'roundbrush-'));

/** Neither the developer's own settings nor a `.env` file reach the process. */
function launch(args: string[], env: Env, program: string[]) {
  const cwd = scratchFolder();
  const child = spawn(process.execPath, [...program, ...args], {
    cwd,
    env: { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (s) => (output.stdout += s));
  child.stderr.setEncoding('utf8').on('data', (s) => (output.stderr += s));
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    rmSync(cwd, { recursive: true });
    return code as number | null;
  });
  return { child, output, ended };
}

/** Runs a command such as `backup` to its end. */
export async function runCommand(
  args: string[],
  env: Env,
  program = fromSource,
) {
  const { output, ended } = launch(args, env, program);
  const code = await ended;
  return { code, ...output };
}

async function serve(env: Env, program: string[]) {
  const running = launch(['serve'], env, program);
  const { child, output, ended } = running;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (http\S+)\s/.exec(output.stdout);
      if (address) resolve(address[1]!);
    });
    ended.then(() => reject(new Error(`The server ended: ${output.stderr}`)));
  });
  return { ...running, url };
}

/**
 * Starts `roundbrush serve` with these settings, on a free port and, unless
 * `DATA_DIR` is given, in a scratch folder. A restart keeps port and data.
 */
export async function startServer(settings: Env = {}, program = fromSource) {
  const dataDir = settings.DATA_DIR ?? scratchFolder();
  const env = { PORT: '0', ...settings, DATA_DIR: dataDir };
  let running = await serve(env, program);
  env.PORT = new URL(running.url).port;

  /** Resolves to the exit code. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal);
    return running.ended;
  }

  async function start() {
    running = await serve(env, program);
  }

  return {
    url: running.url,
    env,
    pid: () => running.child.pid!,
    /** What the latest process has printed and logged. */
    output: () => running.output,
    stop,
    start,
    async restart(signal?: NodeJS.Signals) {
      await stop(signal);
      await start();
    },
    /** Stops the server and removes its scratch folder. */
    async close() {
      await stop();
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
