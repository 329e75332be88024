import { foldTyping } from '@machiakari/core/text';
import { InvalidArgumentError, Option } from 'commander';
import { withDatabase, type Commands } from '../admin-context';
import type { Db } from '../db/connect';
import { addColumn, filled, webAddress } from '../ingest/commands';
import type * as Actions from './actions';
import type { OwnSourceFlags } from './own-source';

const UNIT_MINUTES: Record<string, number> = { m: 1, h: 60, d: 24 * 60 };

function interval(typed: string): number {
  const [, count, unit = 'm'] =
    /^([1-9]\d{0,3}) ?(m|min(?:ute)?s?|h|hours?|d|days?)?$/.exec(foldTyping(typed)) ?? [];
  if (!count) throw new InvalidArgumentError('Write it as 30m, 6h or 1d.');
  return Number(count) * UNIT_MINUTES[unit.charAt(0)]!;
}

function days(typed: string): number {
  if (!/^[1-9]\d{0,3}$/.test(foldTyping(typed)))
    throw new InvalidArgumentError('It must be a whole number from 1 to 9999.');
  return Number(foldTyping(typed));
}

function newId(typed: string): string {
  if (!/^[a-z\d][\w-]{0,39}$/.test(foldTyping(typed)))
    throw new InvalidArgumentError('Use up to 40 letters, digits and hyphens.');
  return foldTyping(typed);
}

async function act<Result>(work: (actions: typeof Actions, db: Db) => Promise<Result>): Promise<Result> {
  const actions = await import('./actions');
  return withDatabase(({ db }) => work(actions, db));
}

export const sourceCommands: Commands = (program) => {
  const sources = program.command('sources').description('choose what the worker fetches on a schedule');

  sources
    .command('list')
    .description('show each source with its terms and its state')
    .option('--json', 'print them as a JSON array')
    .action(({ json }: { json?: boolean }) => act(({ list }, db) => list(db, json)));

  sources
    .command('enable <id...>')
    .description('start fetching')
    .option('--address <url>', "fetch from a mirror in place of the publisher's address", webAddress)
    .option('--no-address', "go back to the publisher's address")
    .action((ids: string[], { address }: { address?: string | false }) =>
      act(({ enable }, db) => enable(db, ids, address)),
    );

  sources
    .command('disable <id...>')
    .description('stop fetching')
    .action((ids: string[]) => act(({ disable }, db) => disable(db, ids)));

  sources
    .command('run [id...]')
    .description('fetch these enabled sources now, or all of them')
    .option('--json', 'print the counts as a JSON array')
    .action(async (ids: string[], { json }: { json?: boolean }) => {
      if (!(await act(({ run }, db) => run(db, ids, json)))) process.exitCode = 1;
    });

  sources
    .command('add')
    .description('add an RSS or Atom feed, or any file that `import` reads')
    .argument('<id>', 'a short name for these commands', newId)
    .argument('<url>', 'the feed or file', webAddress)
    .requiredOption('--name <name>', "the publisher's name, as people will see it", filled)
    .option('--name-en <name>', 'the same in English', filled)
    .option('--prefecture <name>', 'the prefecture that it reports on', filled)
    .option('--municipality <name>', 'the municipality, if it reports on only one', filled)
    .option('--category <code>', 'the category of all of its records', filled)
    .option('--column <field=header>', 'as for `import` (repeatable)', addColumn)
    .addOption(
      new Option('--every <interval>', 'how often to fetch it').argParser(interval).default(60, '1h'),
    )
    .option('--quiet-days <days>', 'how long it may have nothing new before it is stale', days, 14)
    .option('--source-url <url>', "the publisher's page, which people can open", webAddress)
    .option('--licence <name>', 'shown beside its name, such as "CC BY 4.0"', filled)
    .action((id: string, url: string, flags: OwnSourceFlags) =>
      act(({ add }, db) => add(db, id, url, flags)),
    );

  sources
    .command('remove <id...>')
    .description('forget a source that you added')
    .action((ids: string[]) => act(({ remove }, db) => remove(db, ids)));
};
