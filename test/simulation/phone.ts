import { ApiError } from '@/services/api-error';
import type { Answer, Call } from '@/services/api-transport';
import { createStore, type Store } from '@/store/store';
import { setImmediate as settle } from 'node:timers/promises';
import { Hardware, standInDevice } from '../stand-ins/phone';
import type { Dice } from './dice';
import type { Ledger } from './ledger';
import type { Server } from './server';

interface Request {
  call: Call;
  answer?: Answer | ApiError;
  resolve(answer: Answer): void;
  reject(error: ApiError): void;
}

/** The real store on a phone whose requests move only when told to. */
export class Phone {
  readonly hardware = new Hardware();
  /** Every sync request so far, any of which the network may repeat. */
  readonly history: Call[] = [];
  requests: Request[] = [];
  run!: ReturnType<typeof standInDevice>;
  store!: Store;
  private signingIn = false;

  constructor(
    private readonly server: Server,
    private readonly dice: Dice,
    private readonly ledger: Ledger,
  ) {
    this.restart();
  }

  get stage() {
    return this.store.state.getState().account.stage;
  }

  get open() {
    return ['setup', 'ready'].includes(this.stage) ? this.store.opened() : null;
  }

  restart() {
    this.run?.killAfter(-1);
    this.requests = [];
    this.signingIn = false;
    this.run = standInDevice(this.hardware, {
      ...this.dice,
      now: () => this.server.clock.now,
      transport: (call) =>
        new Promise((resolve, reject) =>
          this.requests.push({ call, resolve, reject }),
        ),
    });
    this.store = createStore(this.run.device);
    this.store.start();
  }

  signInIfOut() {
    if (this.stage !== 'signed-out' || this.signingIn) return;
    this.signingIn = true;
    const done = () => (this.signingIn = false);
    this.store.account.signIn(this.server.login).then(done, done);
  }

  /** The oldest request reaches the server. Its answer is still on the way. */
  async deliver() {
    const [request] = this.requests;
    if (!request || request.answer) return;
    if (request.call.path === '/sync') this.history.push(request.call);
    request.answer = await this.reachServer(request.call);
  }

  /** The network repeats a recent request, and nobody waits for the answer. */
  async repeat() {
    if (this.history.length > 0)
      await this.reachServer(this.dice.pick(this.history.slice(-3)));
  }

  private async reachServer(call: Call) {
    const answer = await this.server.answer(call);
    this.ledger.decided(call, answer);
    return answer;
  }

  async complete() {
    if (this.requests.length === 0) return;
    await this.deliver();
    const request = this.requests.shift()!;
    const { answer } = request;
    const noticesBefore = this.hardware.notices.length;
    if (answer instanceof ApiError) request.reject(answer);
    else request.resolve(answer!);
    await settle();
    this.ledger.answered(
      request.call,
      answer!,
      this.hardware.notices.length > noticesBefore,
    );
  }

  /** The oldest request, or its answer, is lost or turned away on the way. */
  fail(status: number) {
    this.requests
      .shift()
      ?.reject(new ApiError(status, { code: 'lost', message: 'Lost.' }));
  }
}
