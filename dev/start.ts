import { buildWeb } from '../scripts/builds';
import { serve } from './serve';

await buildWeb();
await serve();
console.log(`
Open the address above and create an account.
  npm run demo                     a filled diary to look round
  npm run map -- add FILE_OR_URL   your own area, from an OpenStreetMap extract
`);
