import formBody from '@fastify/formbody';
import { codeSchema, emailSchema } from '@machiakari/core/api/auth';
import { issueText } from '@machiakari/core/api/common';
import { Refusal } from '@machiakari/core/refusal';
import { z } from 'zod';
import { mailCode, redeemCode } from '../../auth/codes';
import type { Routes } from '../../http/api';
import { lookOf } from '../../pages/look';
import { eraseAccount } from '../queries';
import { DELETION_PATH, sendDeletionPage, type DeletionView } from './deletion-page';

const formSchema = z.object({
  email: z.string().default(''),
  code: z.string().optional(),
  resend: z.string().optional(),
});

/** No step looks the address up before it answers, so none can reveal whether the address has an account. */
export const deletionRoutes: Routes = async (api, services) => {
  await api.register(formBody);

  api.get(DELETION_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendDeletionPage(reply, { step: 'address', email: '' }),
  );

  api.post(DELETION_PATH, { schema: { hide: true, body: formSchema } }, async (request, reply) => {
    const { language } = lookOf(request);
    const form = request.body;
    const view: DeletionView = { step: 'address', email: form.email };
    try {
      view.email = emailSchema.parse(form.email);
      if (form.code !== undefined) view.step = 'code';
      const asked = { email: view.email, purpose: 'delete-account', client: request.ip } as const;

      if (form.code === undefined || form.resend !== undefined) {
        await mailCode(services, { ...asked, language });
        return sendDeletionPage(reply, { ...view, step: 'code' });
      }
      await redeemCode(services, { ...asked, code: codeSchema.parse(form.code) }, (tx, emailHash) =>
        eraseAccount(tx, { email_hash: emailHash }),
      );
      return sendDeletionPage(reply, { ...view, step: 'done' });
    } catch (error) {
      if (error instanceof z.ZodError) {
        const [problem] = error.issues.map((issue) => issueText(issue, language));
        return sendDeletionPage(reply.status(400), { ...view, problem });
      }
      if (!(error instanceof Refusal)) throw error;
      // The code that was just sent still works, so the person goes on to enter it.
      const step = error.code === 'resend_too_soon' ? 'code' : view.step;
      return sendDeletionPage(reply.status(error.status), { ...view, step, problem: error.text[language] });
    }
  });
};
