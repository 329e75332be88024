/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { contactLink, type Operator } from '@machiakari/core/api/account';
import type { Localised } from '@machiakari/core/language';
import type { FastifyReply } from 'fastify';
import { lookOf } from '../../pages/look';
import { sendPage } from '../../pages/send-page';

/** One kind of stored data. */
export interface Holding {
  name: Localised;
  content: Localised;
  kept: Localised;
}

/** Each sentence stands beside its translation, so that the two cannot drift apart. */
export interface LegalText {
  title: Localised;
  summary: Localised;
  sections: { heading: Localised; paragraphs?: Localised[]; points?: Localised[]; holdings?: Holding[] }[];
}

const WORDS = {
  ja: { operator: '運営者と連絡先', kept: '保存期間: ' },
  en: { operator: 'Operator and contact', kept: 'Kept: ' },
};

export function sendLegalPage(
  reply: FastifyReply,
  text: LegalText,
  { name, contact }: Operator,
): FastifyReply {
  const { language } = lookOf(reply.request);
  const words = WORDS[language];
  const link = contactLink(contact);

  const sections = text.sections.map(({ heading, paragraphs, points, holdings }) => (
    <section key={heading.en}>
      <h2>{heading[language]}</h2>
      {paragraphs?.map((paragraph) => (
        <p key={paragraph.en}>{paragraph[language]}</p>
      ))}
      {points && (
        <ul>
          {points.map((point) => (
            <li key={point.en}>{point[language]}</li>
          ))}
        </ul>
      )}
      {holdings?.map((holding) => (
        <div key={holding.name.en} class="card">
          <h3>{holding.name[language]}</h3>
          <p>{holding.content[language]}</p>
          <p class="secondary">{words.kept + holding.kept[language]}</p>
        </div>
      ))}
    </section>
  ));

  return sendPage(reply, {
    title: text.title[language],
    summary: text.summary[language],
    styles: 'li { margin: 6px 0; }',
    body: (
      <>
        {sections}
        <h2>{words.operator}</h2>
        <div class="card">
          <h3>{name}</h3>
          <p>{link ? <a href={link}>{contact}</a> : contact}</p>
        </div>
      </>
    ),
  });
}
