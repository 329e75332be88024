import { text as joinChunks } from 'node:stream/consumers';
import { OperatorError } from '../../operator-error';
import type { Document } from '../reader';
import { cutOff, FILE_LIMITS, tooLarge } from './limits';
import type { TextFile } from './text';

const HTML_ROOTS = /^(html|head|body|title|meta|script|div|h1|p|br?|center)$/i;

function withoutAsides(markup: string): string {
  return markup.replace(/<!--[^]*?(-->|$)|<\?[^]*?(\?>|$)/g, '').trim();
}

/** Servers answer with an error page under status 200, and some append one to a download that fails midway. */
export function refuseHtml({ name, head, tail }: TextFile): void {
  const start = withoutAsides(head);
  if (/^<!doctype html/i.test(start) || HTML_ROOTS.test(/^<(\w+)[\s/>]/.exec(start)?.[1] ?? ''))
    throw new OperatorError(
      `${name} is an HTML page, not data: check the address, or download it again later.`,
    );
  if (/<\/html>$/i.test(withoutAsides(tail))) throw cutOff(name, 'it ends in an HTML page');
}

/** `root` is the root element's name without its prefix. */
export async function openXml({ name, head, chunks }: TextFile, size: number): Promise<Document> {
  if (size > FILE_LIMITS.xmlBytes) throw tooLarge(name, FILE_LIMITS.xmlBytes);
  const root = /<(?:[\w.-]+:)?([^\s!/>]+)/.exec(withoutAsides(head))?.[1] ?? '';
  const text = (await joinChunks(chunks())).trimStart();
  const lastClosed = /^<\/(?:[\w.-]+:)?([^\s>]+)\s*>/.exec(text.slice(text.lastIndexOf('</')))?.[1];
  const isWhole = lastClosed === root || /^<[^<]*\/>$/.test(withoutAsides(head));
  if (!isWhole) throw cutOff(name, `<${root}> is never closed`);
  return { kind: 'xml', root, text };
}
