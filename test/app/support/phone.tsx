import { randomUUID } from 'node:crypto';
import { queryString } from '@machiakari/core/query-string';
import { AxiosError } from 'axios';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppProviders } from '@/context/AppProviders';
import { keepSession } from '@/storage/session';
import { createFakeApi, FAKE_URL } from '../../fake/api';
import { alertStandIns } from './alert-stand-ins';
import { mapStandIn } from './map-stand-in';
import { photoStandIn } from './photo-stand-in';
import { memorySqlite } from './sqlite';

/** Carries the app's requests to the fake for as long as the phone is online. */
function transportTo(api, network) {
  return async (config) => {
    if (!network.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    let timer;
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)),
        config.timeout,
      );
    });
    const answer = api.send({
      method: config.method.toUpperCase(),
      address: [config.url, queryString(config.params ?? {})].filter(Boolean).join('?'),
      headers: {
        authorization: config.headers.get('authorization'),
        'accept-language': config.headers.get('accept-language'),
      },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const { status, body } = await Promise.race([answer, timeout]).finally(() => clearTimeout(timer));
    const response = { status, data: body, headers: {}, config };
    if (status >= 400)
      throw new AxiosError(body.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
}

function memoryVault() {
  let secret = null;
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  };
}

/** A phone with the app freshly installed, and a fake API of its own. What it stores outlives each `launch`. */
export async function createPhone() {
  jest.useRealTimers();
  const api = createFakeApi();
  const sqlite = await memorySqlite();
  const keyValues = new Map();
  const network = { online: true, listeners: new Set() };
  const location = {
    permission: 'undetermined',
    answer: 'granted',
    position: { lat: 35.690921, lng: 139.70025 },
  };
  const map = mapStandIn();
  const alerts = alertStandIns();
  let running;

  const parts = {
    apiUrl: FAKE_URL,
    transport: transportTo(api, network),
    MapSurface: map.MapSurface,
    locator: {
      permission: async () => location.permission,
      requestPermission: async () => (location.permission = location.answer),
      position: async () => location.position,
    },
    keyValues: {
      getItem: (key) => keyValues.get(key) ?? null,
      setItem: (key, value) => void keyValues.set(key, value),
    },
    watchNetwork(listener) {
      network.listeners.add(listener);
      listener(network.online);
      return () => void network.listeners.delete(listener);
    },
    openPage: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    reportError: jest.fn(console.error),
    member: {
      ...alerts.parts,
      vault: memoryVault(),
      revocations: memoryVault(),
      newId: randomUUID,
      openDatabase: async () => sqlite,
      photos: photoStandIn(),
      offerFile: jest.fn(async () => {}),
    },
  };

  return {
    ...{ api, parts, location, map, alerts, keyValues, sqlite },
    /** Starts the app, killing it first if it runs. Given a `member` from `api.signIn()`, they signed in earlier. */
    async launch(initialUrl = '/', { member = undefined } = {}) {
      running?.unmount();
      if (member)
        await keepSession(parts.member.vault, parts.keyValues, {
          token: member.token,
          user: { id: member.id, role: member.role },
        });
      const wrapper = ({ children }) => <AppProviders parts={parts}>{children}</AppProviders>;
      running = renderRouter('../mobile/app', { initialUrl, wrapper });
      await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
    },
    setOnline: (online) =>
      act(async () => {
        network.online = online;
        network.listeners.forEach((listener) => listener(online));
      }),
  };
}
