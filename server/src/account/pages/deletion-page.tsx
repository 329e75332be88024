/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { FastifyReply } from 'fastify';
import { lookOf } from '../../pages/look';
import { sendPage } from '../../pages/send-page';
import { DELETION_WORDS } from './deletion-words';

export const DELETION_PATH = '/account/delete';

export interface DeletionView {
  step: 'address' | 'code' | 'done';
  email: string;
  problem?: string;
}

const STYLES = `
.problem { color: var(--destructive); font-size: 0.8125rem; }
input[aria-invalid=true] { border-color: var(--destructive); }
.ways { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 18px; }
.ways > * { display: flex; align-items: center; width: auto; min-height: 44px; margin: 6px 0 0; padding: 0;
  background: none; color: var(--brandText); font-weight: normal; text-decoration: underline; }
`;

export function sendDeletionPage(reply: FastifyReply, { step, email, problem }: DeletionView): FastifyReply {
  const { language, link } = lookOf(reply.request);
  const words = DELETION_WORDS[language];
  const action = link(DELETION_PATH);
  const field = {
    id: 'answer',
    required: true,
    ...(problem && { 'aria-invalid': true, 'aria-describedby': 'problem' }),
  };
  const complaint = problem && (
    <p id="problem" class="problem" role="alert">
      {problem}
    </p>
  );
  const startOver = <a href={action}>{words.otherAddress}</a>;

  const steps = {
    address: (
      <form class="card" method="post" action={action} noValidate>
        <label for="answer">{words.email}</label>
        <input {...field} name="email" type="email" autocomplete="email" value={email} />
        {complaint}
        <button>{words.sendCode}</button>
      </form>
    ),
    code: (
      <form class="card" method="post" action={action} noValidate>
        <p>{words.sentTo(email)}</p>
        <input type="hidden" name="email" value={email} />
        <label for="answer">{words.code}</label>
        <input {...field} name="code" inputMode="numeric" autocomplete="one-time-code" />
        {complaint}
        <button class="destructive">{words.confirm}</button>
        <div class="ways">
          <button name="resend">{words.resend}</button>
          {startOver}
        </div>
      </form>
    ),
    done: (
      <div class="card">
        <h2>{words.doneTitle}</h2>
        <p>{words.done(email)}</p>
        <div class="ways">{startOver}</div>
      </div>
    ),
  };

  return sendPage(reply.header('cache-control', 'no-store'), {
    title: words.title,
    summary: words.summary,
    styles: STYLES,
    body: (
      <>
        {step !== 'done' && <p class="notice warning">{words.consequence}</p>}
        {steps[step]}
      </>
    ),
  });
}
