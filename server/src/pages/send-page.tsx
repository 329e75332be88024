/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { FONT_SHEETS } from '@machiakari/core/typeface';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { lookOf, paramsOf } from './look';
import { MARK, PAGE_STYLES } from './styles';

const WORDS = {
  ja: {
    name: 'まちあかり',
    other: { code: 'en', label: 'English' },
    links: {
      '/statistics': '統計',
      '/terms': '利用規約',
      '/privacy': 'プライバシー',
      '/account/delete': 'アカウント削除',
    },
  },
  en: {
    name: 'Machiakari',
    other: { code: 'ja', label: '日本語' },
    links: {
      '/statistics': 'Statistics',
      '/terms': 'Terms',
      '/privacy': 'Privacy',
      '/account/delete': 'Delete an account',
    },
  },
};

interface PageContent {
  title: string;
  summary?: string;
  /** The address that search engines list, and that phones' browsers prefer when sharing the page. */
  canonical?: string;
  /** The page's own CSS. It is written out as it is, so it must never hold anything from a request. */
  styles?: string;
  body: ComponentChildren;
}

/** Answers with a page in the product's frame. It needs no script and loads nothing but the typeface. */
export function sendPage(
  reply: FastifyReply,
  { title, summary, canonical, styles = '', body }: PageContent,
): FastifyReply {
  const { language, chosen, link } = lookOf(reply.request);
  const words = WORDS[language];
  const translated = paramsOf(reply.request);
  translated.set('lang', words.other.code);

  const page = (
    <html lang={language} data-theme={chosen.theme}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} | ${words.name}`}</title>
        {canonical && <link rel="canonical" href={canonical} />}
        <link rel="icon" href={MARK} />
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES + styles }} />
      </head>
      <body>
        <header>
          <a class="brand" href="/app">
            <img src={MARK} alt="" width="28" height="28" />
            {words.name}
          </a>
          <a href={`?${translated}`} lang={words.other.code}>
            {words.other.label}
          </a>
        </header>
        <main>
          <div class="band">
            <h1>{title}</h1>
            {summary && <p class="secondary">{summary}</p>}
          </div>
          {body}
        </main>
        <footer>
          {Object.entries(words.links).map(([path, label]) => (
            <a key={path} href={link(path)}>
              {label}
            </a>
          ))}
        </footer>
        {/* Last, so that the page is painted without waiting for them. */}
        {FONT_SHEETS.map((href) => (
          <link key={href} rel="stylesheet" href={href} />
        ))}
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(`<!doctype html>${renderToString(page)}`);
}
