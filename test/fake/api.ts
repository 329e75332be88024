import { issueText } from '@machiakari/core/api/common';
import { languageOfTag } from '@machiakari/core/language';
import { Refusal, refusals } from '@machiakari/core/refusal';
import { ZodError } from 'zod';
import { clientOf, signInAt } from '../support/http';
import { fakeAccounts } from './accounts';
import { fakeClips } from './clips';
import { fakeIncidents } from './incidents';
import { fakePosts } from './posts';
import { fakeSignIn } from './sign-in';
import { fakeWatches } from './watches';

export const FAKE_URL = 'https://machiakari.test';

const SUBJECTS = [fakeSignIn, fakeAccounts, fakeIncidents, fakeWatches, fakeClips, fakePosts];

/**
 * The API's main routes, in memory, under the rules in core/. Each subject is a function of the shared `world` that
 * returns its `routes`, and may return `controls` for tests and the hooks `onPublish(incidents)` and
 * `onAccountDeleted(userId)`.
 */
export function createFakeApi() {
  let skew = 0;
  const world = {
    url: FAKE_URL,
    now: () => new Date(Date.now() + skew),
    /** `{id, role, language, email}` by id, and their ids by token. */
    users: new Map(),
    tokens: new Map(),
    /** By id, withdrawn ones included. */
    incidents: new Map(),
    tell: (hook, ...args) => subjects.forEach((subject) => subject[hook]?.(...args)),
  };
  const subjects = SUBJECTS.map((create) => create(world));
  const routes = subjects
    .flatMap((subject) => Object.entries(subject.routes))
    .map(([route, handler]) => ({ pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`), handler }));

  /** A handler gets the request and then the path's parameters. It returns a body, `[status, body]` or nothing. */
  async function send({ method, address, headers, body }) {
    const [path, search] = address.replace(FAKE_URL, '').split('?');
    const query = Object.fromEntries(new URLSearchParams(search));
    const language = languageOfTag(headers['accept-language']);
    const token = headers.authorization?.replace('Bearer ', '');
    const viewer = world.users.get(world.tokens.get(token));
    const member = (role = viewer?.role) => {
      if (!viewer) throw refusals.signInNeeded();
      if (role !== viewer.role) throw refusals.moderatorsOnly();
      return viewer;
    };

    try {
      const route = routes.find(({ pattern }) => pattern.test(`${method} ${path}`));
      if (!route) throw refusals.notFound();
      const params = route.pattern.exec(`${method} ${path}`).slice(1);
      const reply = await route.handler({ query, body, language, token, viewer, member }, ...params);
      const [status, content] = Array.isArray(reply) ? reply : [reply ? 200 : 204, reply];
      return { status, body: content && JSON.parse(JSON.stringify(content)) };
    } catch (error) {
      if (error instanceof Refusal) return { status: error.status, body: error.bodyIn(language) };
      if (!(error instanceof ZodError)) throw error;
      return {
        status: 400,
        body: { code: 'invalid_request', message: issueText(error.issues[0], language) },
      };
    }
  }

  const controls = Object.assign({}, ...subjects.map((subject) => subject.controls));
  const signIn = (email, headers) => signInAt({ send, codeFor: controls.codeFor }, email, headers);
  return {
    ...controls,
    send,
    world,
    guest: clientOf(send),
    signIn,
    async signInModerator(email) {
      const member = await signIn(email);
      world.users.get(member.id).role = 'moderator';
      return { ...member, role: 'moderator' };
    },
    advance: (ms) => void (skew += ms),
  };
}
