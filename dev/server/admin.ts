import { runProgram } from '@machiakari/server/operator-error';
import { prepareDevEnvironment } from './environment';

/** The operator's commands, on the database and with the settings of `npm run dev`. */
runProgram(async () => {
  await prepareDevEnvironment();
  await import('@machiakari/server/admin');
});
