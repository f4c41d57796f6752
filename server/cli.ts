#!/usr/bin/env node
import { Command } from 'commander';
import { config } from 'dotenv';
import { backupCommand, restoreCommand } from './commands/backup';
import { mapCommand } from './commands/map';
import { serveCommand } from './commands/serve';
import manifest from './package.json' with { type: 'json' };
import { OperatorError, readSettings } from './settings';

config({ quiet: true });
const settings = () => readSettings(process.env);

const program = new Command('roundbrush')
  .description('The server of the Roundbrush app.')
  .version(manifest.version)
  .addCommand(serveCommand(settings))
  .addCommand(mapCommand(() => settings().DATA_DIR))
  .addCommand(backupCommand(settings))
  .addCommand(restoreCommand(settings));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
