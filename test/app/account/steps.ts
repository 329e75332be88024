import { act, fireEvent, screen } from 'expo-router/testing-library';

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Lets the app's clock, which the fake shares, run on. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function requestCode(email) {
  await type('E-mail address', email);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
}

export async function enterCode(code) {
  await type('6-digit code', code);
  await press('Sign in');
}

/** Has `answer` take the place of one route of the fake, until the returned function is called. */
export function intercept({ api }, route, answer) {
  const { send } = api;
  api.send = (request) =>
    `${request.method} ${request.address}`.startsWith(route) ? answer(() => send(request)) : send(request);
  return () => void (api.send = send);
}
