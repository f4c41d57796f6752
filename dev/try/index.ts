// Runs a file through the functions that the screens use, and prints JSON.
import { resolve } from 'node:path';
import { Argument, program } from 'commander';

export interface TryOptions {
  country?: string;
}

const kinds = ['slots', 'prices', 'search', 'contacts'];

program
  .name('npm run -s try --')
  .addArgument(new Argument('<kind>').choices(kinds))
  .argument('<file>')
  .option('--country <code>', 'the country that phone numbers are read for')
  .action(async (kind: string, file: string, options: TryOptions) => {
    const { run } = await import(`./${kind}.ts`);
    // npm runs scripts from the project's root, wherever it was called.
    const path = resolve(process.env.INIT_CWD ?? '.', file);
    console.log(JSON.stringify(await run(path, options), null, 2));
  });

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
