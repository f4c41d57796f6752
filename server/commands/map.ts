import { Command } from 'commander';

export const mapCommand = (_dataDir: () => string) =>
  new Command('map').description('manage the map of roads and addresses');
