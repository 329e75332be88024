import { randomInt, randomUUID } from 'node:crypto';
import { CODE_SENT, codeRefusals, codeRequestSchema, verifyRequestSchema } from '@machiakari/core/api/auth';
import { resendWaitSeconds, whyCodeIsClosed, wrongGuessRefusal } from '@machiakari/core/rules/codes';

export function fakeSignIn({ now, users, tokens }) {
  const codes = new Map();
  const mail = { refusing: false };

  const routes = {
    'POST /auth/code'({ body }) {
      const { email } = codeRequestSchema.parse(body);
      const wait = codes.has(email) ? resendWaitSeconds(codes.get(email).sentAt, now()) : 0;
      if (wait > 0) throw codeRefusals.tooSoon(wait);
      if (mail.refusing) throw codeRefusals.mailUnavailable();
      codes.set(email, { code: String(randomInt(100_000, 1_000_000)), sentAt: now(), wrongAttempts: 0 });
      return CODE_SENT;
    },

    'POST /auth/verify'({ body, language }) {
      const { email, code } = verifyRequestSchema.parse(body);
      const issued = codes.get(email);
      const closed = issued ? whyCodeIsClosed(issued, now()) : codeRefusals.expired();
      if (closed) throw closed;
      if (code !== issued.code) throw wrongGuessRefusal(++issued.wrongAttempts);

      codes.delete(email);
      const user = [...users.values()].find((known) => known.email === email) ?? {
        id: randomUUID(),
        role: 'member',
        email,
        language,
        createdAt: now().toISOString(),
      };
      const token = randomUUID();
      users.set(user.id, user);
      tokens.set(token, user.id);
      return { token, user: { id: user.id, role: user.role } };
    },

    'POST /auth/sign-out'({ member, token }) {
      member();
      tokens.delete(token);
    },
  };
  return { routes, controls: { mail, codeFor: (email) => codes.get(email)?.code } };
}
