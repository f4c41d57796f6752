import { Command } from 'commander';
import { resolve } from 'node:path';
import { backUp, datedPath, restore } from '../services/backups';
import type { Settings } from '../settings';

const counted = (accounts: number) =>
  accounts === 1 ? '1 account' : `${accounts} accounts`;

export const backupCommand = (settings: () => Settings) =>
  new Command('backup')
    .description(
      'save all accounts and records to one file, even while serving',
    )
    .argument('[file]', 'the new file (default: dated, in DATA_DIR/backups)')
    .action(async (file?: string) => {
      const path = resolve(file ?? datedPath(settings(), 'roundbrush'));
      const accounts = await backUp(settings(), path);
      console.log(`Saved ${counted(accounts)} to ${path}`);
    });

export const restoreCommand = (settings: () => Settings) =>
  new Command('restore')
    .description('replace all accounts and records with those of a backup')
    .argument('<file>', 'a file made by the backup command')
    .action(async (file: string) => {
      const { accounts, replaced } = await restore(settings(), resolve(file));
      if (replaced) console.log(`What was there before is in ${replaced}`);
      console.log(
        `Restored ${counted(accounts)}. Start or restart the server, and phones send back what is newer.`,
      );
    });
