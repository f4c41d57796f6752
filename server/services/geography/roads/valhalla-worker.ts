// The routing process. Native code that crashes or spins in here cannot take
// the server with it.
import { Actor } from '@valhallajs/valhallajs';
import type { Action } from './valhalla';
import { serviceConfig } from './valhalla-config';

export interface Question {
  action: Action;
  request: object;
}

export interface Reply {
  answer?: unknown;
  errorCode?: number;
}

// One for life: an actor that is garbage-collected breaks the later ones.
const actor = new Actor(serviceConfig(process.argv[2]!));
const reply = (message: Reply) => process.send?.(message);

process.on('message', ({ action, request }: Question) => {
  actor[action === 'locate' ? 'locate' : 'matrix'](request).then(
    (answer) => reply({ answer }),
    (error: { code?: number }) => reply({ errorCode: error.code ?? 0 }),
  );
});
// An orderly exit would wait for a search that may never end.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
reply({});
