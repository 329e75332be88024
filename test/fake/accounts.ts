import { createHash } from 'node:crypto';
import { accountChangeSchema } from '@machiakari/core/api/account';

const present = ({ id, role, email, language, createdAt, suspendedAt = null, pushDeviceIds = [] }) => ({
  ...{ id, role, language, createdAt, suspendedAt, pushDeviceIds },
  emailHash: createHash('sha256').update(email).digest('base64url'),
  termsAcceptedAt: createdAt,
});

export function fakeAccounts({ users, tell }) {
  const routes = {
    'GET /me': ({ member }) => present(member()),

    'PATCH /me': ({ member, body }) => present(Object.assign(member(), accountChangeSchema.parse(body))),

    'GET /me/export': ({ member }) => ({ account: present(member()) }),

    'DELETE /me'({ member }) {
      const { id } = member();
      users.delete(id);
      tell('onAccountDeleted', id);
    },

    'GET /operator': () => ({ name: 'Machiakari Test', contact: 'help@machiakari.test' }),
  };
  return { routes };
}
