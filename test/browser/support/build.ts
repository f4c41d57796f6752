import { join } from 'node:path';
import { buildWeb } from '../../../scripts/builds';
import { root } from '../../../scripts/export-app';

export const testWebDir = join(root, '.cache/test-web');

/** Builds the app with the device stand-ins, if its source has changed. */
export default () => buildWeb(testWebDir, 'test/stand-ins/device');
