import { InvalidArgumentError } from 'commander';
import { withDatabase, type Commands } from '../admin-context';
import type { ImportFlags } from './import-command';
import { isWebAddress } from './web-address';

export const importCommands: Commands = (program) => {
  program
    .command('import')
    .description('import incidents; the format is recognised from the content')
    .argument('<file or URL...>')
    .option('--json', 'print the counts as one JSON object')
    .option('--source-name <name>', "the publisher's name, for a file that does not tell it", filled)
    .option('--category <code>', 'the category of the rows, for a file that does not tell it', filled)
    .option('--source-url <url>', "the publisher's page, for a file that does not tell it", webAddress)
    .option('--prefecture <name>', 'where addresses that name no prefecture lie', filled)
    .option(
      '--column <field=header>',
      'which column holds a field, if its name is unusual (repeatable)',
      addColumn,
    )
    .option('--replace', 'accept a new edition that lacks over 10% of the stored rows')
    .option('--without-towns', 'import before `gazetteer import` has run, showing incidents as city-wide')
    .action(async (sources: string[], flags: ImportFlags) => {
      const { runImports } = await import('./import-command');
      const allImported = await withDatabase(({ db }) => runImports(db, sources, flags));
      if (!allImported) process.exitCode = 1;
    });
};

export function filled(value: string): string {
  if (!value.trim()) throw new InvalidArgumentError('It is empty.');
  return value.trim();
}

export function webAddress(value: string): string {
  if (!isWebAddress(value)) throw new InvalidArgumentError('It must begin with http:// or https://.');
  return value;
}

export function addColumn(value: string, columns: Record<string, string[]> = {}): Record<string, string[]> {
  const [, field, header = ''] = /^(\w+)=(.*)$/s.exec(value) ?? [];
  if (!field) throw new InvalidArgumentError('Write it as field=header, such as date=確認日.');
  return { ...columns, [field]: [...(columns[field] ?? []), header] };
}
