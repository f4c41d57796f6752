import { z } from 'zod';
import { remoteEngine } from '../remote';
import {
  type Action,
  type Answer,
  answers,
  noRoadCodes,
  type Valhalla,
} from './valhalla';

const noRoad = z
  .object({ error_code: z.literal(noRoadCodes) })
  .transform(() => null);

export function remoteValhalla(url: string): Valhalla {
  const call = remoteEngine('VALHALLA_URL', url);
  return {
    ask: <A extends Action>(action: A, request: object) =>
      call(
        `/${action}`,
        (json) => noRoad.or(answers[action]).parse(json) as Answer<A> | null,
        request,
      ),
    close() {},
  };
}
