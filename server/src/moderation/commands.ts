import type { Role } from '@machiakari/core/api/auth';
import { withDatabase, type Commands } from '../admin-context';
import { unlockKeys } from '../auth/keys';
import { OperatorError } from '../operator-error';
import { loadEnvironment, pickSettings } from '../settings';

async function giveRole(email: string, role: Role): Promise<boolean> {
  const { APP_SECRET } = pickSettings(loadEnvironment(), ['APP_SECRET']);
  const { setRole } = await import('./roles');
  return withDatabase(async ({ db }) => setRole(db, await unlockKeys(db, APP_SECRET), email, role));
}

export const moderatorCommands: Commands = (program) => {
  const moderator = program.command('moderator').description('choose who reviews flagged posts');

  moderator
    .command('add <e-mail>')
    .description('make the account of this address a moderator, even before its first sign-in')
    .action(async (email: string) => {
      const changed = await giveRole(email, 'moderator');
      console.log(`${email} is ${changed ? 'now' : 'already'} a moderator.`);
    });

  moderator
    .command('remove <e-mail>')
    .description('make a moderator an ordinary member')
    .action(async (email: string) => {
      if (!(await giveRole(email, 'member')))
        throw new OperatorError(`${email} is not a moderator: check the spelling of the address.`);
      console.log(`${email} is no longer a moderator.`);
    });
};
