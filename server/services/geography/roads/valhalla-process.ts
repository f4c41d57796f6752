import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { EngineDown } from '../geography';
import {
  type Action,
  type Answer,
  noRoadCodes,
  type Valhalla,
} from './valhalla';
import type { Question, Reply } from './valhalla-worker';

const worker = new URL(
  `./valhalla-worker${extname(import.meta.url)}`,
  import.meta.url,
);

const usualPatience = {
  startMs: 30_000,
  answerMs: 8000,
  /** After a failure, questions are refused at once for this long. */
  restMs: 1000,
};

interface Running {
  child: ChildProcess;
  ended: AbortController;
}

async function nextReply({ child, ended }: Running, withinMs: number) {
  const timer = setTimeout(() => ended.abort('did not answer'), withinMs);
  try {
    const [reply] = await once(child, 'message', { signal: ended.signal });
    return reply as Reply;
  } finally {
    clearTimeout(timer);
  }
}

/** Embedded Valhalla in a child process, started again if it dies or hangs. */
export function valhallaProcess(
  tileDir: string,
  log: Logger,
  patience = usualPatience,
): Valhalla {
  const inTurn = pLimit(1);
  let running: Running | undefined;
  let restUntil = 0;
  let closed = false;

  function start(): Running {
    const child = fork(worker, [tileDir], {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const ended = new AbortController();
    ended.signal.addEventListener('abort', () => child.kill('SIGKILL'));
    child.on('error', (error) => ended.abort(`failed (${error.message})`));
    child.on('exit', (code, signal) =>
      ended.abort(`ended (${signal ?? code})`),
    );
    log.info({ routingPid: child.pid }, 'routing process started');
    return { child, ended };
  }

  async function exchange(question: Question) {
    if (closed || performance.now() < restUntil) {
      throw new EngineDown('The routing process is down');
    }
    try {
      if (!running || running.ended.signal.aborted) {
        running = start();
        await nextReply(running, patience.startMs);
      }
      running.child.send(question);
      return await nextReply(running, patience.answerMs);
    } catch {
      restUntil = performance.now() + patience.restMs;
      throw new EngineDown(
        `The routing process ${running?.ended.signal.reason ?? 'did not start'}`,
      );
    }
  }

  return {
    async ask<A extends Action>(action: A, request: object) {
      const { answer, errorCode } = await inTurn(exchange, { action, request });
      if (errorCode === undefined) return answer as Answer<A>;
      if (noRoadCodes.includes(errorCode)) return null;
      throw new EngineDown(`Valhalla failed with code ${errorCode}`);
    },
    close() {
      closed = true;
      running?.ended.abort('was closed');
    },
  };
}
