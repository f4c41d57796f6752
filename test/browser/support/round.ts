import { at, places } from './fixtures';

/** Home, 10 min to Ada (10:00–11:00), 25 min on to Tom, 35 min back. */
export async function twoStops(business, tomAt = '12:00') {
  const cut = await business.service('Cut', 60, 4000);
  const ada = await business.client('Ada Whitlock', places.weir);
  const tom = await business.client('Tom Okafor', places.kiln);
  const first = await business.visit(ada, at('10:00'), [cut]);
  const second = await business.visit(tom, at(tomAt), [cut]);
  return { cut, ada, tom, first, second };
}

/** Planning's parts by their test id: `leg`, `total`, `stop`, `visit`, … */
export const part = (app, id: string) =>
  app.page.getByTestId(id).filter({ visible: true });
