/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { dayAndTime } from '@machiakari/core/dates-in-words';
import { codeIn, type MailCatcher } from '../mail-catcher';

const SHOWN = 30;

export const MAIL_STYLES = `
#mail { max-height: 340px; overflow: auto; }
#mail summary { cursor: pointer; }
#mail .code { float: right; font-size: 1.5rem; user-select: all; }
#mail pre { font: inherit; white-space: pre-wrap; }`;

const KEEP_FRESH = `
let shown;
setInterval(async () => {
  const fresh = await (await fetch('/mail')).text();
  if (fresh !== shown) document.getElementById('mail').innerHTML = shown = fresh;
}, 1000);`;

export function CaughtMails({ mail }: { mail: MailCatcher }) {
  if (mail.mails.length === 0) return <p class="secondary">No mail yet. It appears here as it is sent.</p>;
  return (
    <>
      {mail.mails
        .slice(-SHOWN)
        .reverse()
        .map((caught, position) => (
          <details class="card" key={position}>
            <summary>
              <b class="code">{codeIn(caught)}</b>
              {caught.subject}
              <br />
              <small>{`${caught.to} · ${dayAndTime(caught.receivedAt, 'en')}`}</small>
            </summary>
            <pre>{caught.text}</pre>
          </details>
        ))}
    </>
  );
}

export function MailSection({ mail }: { mail: MailCatcher }) {
  return (
    <>
      <h2>Caught mail</h2>
      <div id="mail">
        <CaughtMails mail={mail} />
      </div>
      <script dangerouslySetInnerHTML={{ __html: KEEP_FRESH }} />
      <form method="post" action="/mail/outage">
        <button class={mail.refusing ? undefined : 'destructive'}>
          {mail.refusing ? 'Accept mail again' : 'Refuse mail, as in an outage'}
        </button>
      </form>
    </>
  );
}
