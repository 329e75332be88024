import { Command } from 'commander';
import { withDatabase } from './admin-context';
import { importCommands } from './ingest/commands';
import { moderatorCommands } from './moderation/commands';
import { runProgram } from './operator-error';
import { placeCommands } from './places/commands';
import { sourceCommands } from './sources/commands';

const program = new Command('npm run -s admin --').description("Machiakari's commands for operators");

for (const addCommands of [importCommands, placeCommands, sourceCommands, moderatorCommands])
  addCommands(program);

program
  .command('migrate')
  .description('bring the database up to this release')
  .action(() =>
    withDatabase(async ({ applied }) =>
      console.log(applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.'),
    ),
  );

runProgram(() => program.parseAsync());
