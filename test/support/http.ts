/** Sends requests to the API at `url`. */
function overHttp(url) {
  return async ({ method, address, body, headers }) => {
    const json = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(address, url), {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
      redirect: 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const content = type.includes('json')
      ? JSON.parse(bytes.toString())
      : type.startsWith('text')
        ? bytes.toString()
        : bytes;
    return { status: response.status, body: content, headers: response.headers };
  };
}

/** A caller of an API, real or fake. Each method resolves to `{status, body}` and never throws on a refusal. */
export function clientOf(send, defaultHeaders = {}) {
  const call =
    (method) =>
    (address, body = undefined, headers = {}) =>
      send({ method, address, body, headers: { ...defaultHeaders, ...headers } });
  return {
    get: (path, query = undefined, headers = {}) =>
      call('GET')(query ? `${path}?${new URLSearchParams(query)}` : path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export const httpClient = (url, headers = {}) => clientOf(overHttp(url), headers);

let members = 0;

/** Signs in by mailed code, as a new member unless an address is given, and returns that member's client. */
export async function signInAt(
  { url, send = overHttp(url), codeFor },
  email = `member${++members}@example.jp`,
  headers = {},
) {
  const guest = clientOf(send, headers);
  const sent = await guest.post('/auth/code', { email });
  const { status, body } =
    sent.status === 200 ? await guest.post('/auth/verify', { email, code: codeFor(email) }) : sent;
  if (status !== 200) throw new Error(`Signing in as ${email} failed: ${body.message}`);
  return {
    ...clientOf(send, { ...headers, authorization: `Bearer ${body.token}` }),
    ...body.user,
    token: body.token,
    email,
  };
}
