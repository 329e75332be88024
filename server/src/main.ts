import { Argument, Command } from 'commander';
import { smtpMailer } from './mail/mailer';
import { runProgram } from './operator-error';
import { folderPhotoStore } from './posts/photo-store';
import { loadEnvironment, readSettings } from './settings';
import { DUTIES, startServer, type Duty } from './start';

async function serve(duty: Duty | undefined) {
  const settings = readSettings(loadEnvironment());
  const server = await startServer(
    {
      settings,
      clock: () => new Date(),
      mailer: smtpMailer(settings),
      photos: folderPhotoStore(settings.PHOTO_DIR),
    },
    duty ? [duty] : DUTIES,
  );
  server.services.log.info({ duty: duty ?? 'api and worker', url: server.url }, 'started');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => runProgram(() => server.stop()));
}

runProgram(() =>
  new Command('npm start --')
    .addArgument(new Argument('[duty]', 'run only this part').choices(DUTIES))
    .action(serve)
    .parseAsync(),
);
