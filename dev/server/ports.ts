import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { errorCode, OperatorError } from '@machiakari/server/operator-error';

/** The port that the variable names, else the usual one, once it is known to be free. */
export async function freePort(variable: string, usual: number): Promise<number> {
  const port = Number(process.env[variable] || usual);
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is taken: stop the program that uses it, or choose another with \`${variable}=${port + 1} npm run dev\`.`
        : `${variable} must be a port number from 1024 to 65535.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}

/** The address at which a phone on the same network reaches this machine. */
export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((one) => one?.family === 'IPv4' && !one.internal);
  if (!found) throw new OperatorError("This machine is on no network: join the phone's, or leave out --lan.");
  return found.address;
}
