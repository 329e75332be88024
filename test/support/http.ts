/** A caller of the API at `url`. Each method resolves to `{status, body, headers}` and never throws on a refusal. */
export function httpClient(url, defaultHeaders = {}) {
  const call =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const json = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
      const response = await fetch(new URL(path, url), {
        method,
        body: json ? JSON.stringify(body) : body,
        headers: { ...(json && { 'content-type': 'application/json' }), ...defaultHeaders, ...headers },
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

  return {
    get: (path, query = undefined, headers = {}) =>
      call('GET')(query ? `${path}?${new URLSearchParams(query)}` : path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

let members = 0;

/** Signs in by mailed code, as a new member unless an address is given, and returns that member's client. */
export async function signInAt({ url, codeFor }, email = `member${++members}@example.jp`, headers = {}) {
  const guest = httpClient(url, headers);
  const sent = await guest.post('/auth/code', { email });
  const { status, body } =
    sent.status === 200 ? await guest.post('/auth/verify', { email, code: codeFor(email) }) : sent;
  if (status !== 200) throw new Error(`Signing in as ${email} failed: ${body.message}`);
  return {
    ...httpClient(url, { ...headers, authorization: `Bearer ${body.token}` }),
    ...body.user,
    token: body.token,
    email,
  };
}
