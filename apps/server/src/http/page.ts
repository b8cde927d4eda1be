import { readFileSync } from 'node:fs';
import { tz } from '@date-fns/tz';
import { type Language, languageSchema, type Localized } from '@homeward/contracts/common';
import { format } from 'date-fns';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { html, raw } from 'hono/html';
import { renderSVG } from 'uqr';
import { z } from 'zod';

const STYLE_SHEET = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const TIME_PATTERNS: Localized = { zh: 'yyyy年M月d日 HH:mm', en: 'MMM d, yyyy HH:mm' };

/** Markup from the `html` template tag, which escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

export const pageQuerystringSchema = z.object({ language: languageSchema.optional() });

/** The `language` query parameter overrides the browser's first language. */
export function getPageLanguage(
  request: FastifyRequest<{ Querystring: { language?: Language } }>,
): Language {
  const isChinese = /^(zh|\*|$)/i.test(request.headers['accept-language'] ?? '');
  return request.query.language ?? (isChinese ? 'zh' : 'en');
}

export function formatPageTime(time: Date, timeZone: string, language: Language): string {
  return format(time, TIME_PATTERNS[language], { in: tz(timeZone) });
}

export function renderQrCode(text: string, label: string): Html {
  return html`<div class="qr-code" role="img" aria-label="${label}">
    ${raw(renderSVG(text, { ecc: 'M', border: 2 }))}
  </div>`;
}

export function renderDetails(details: [label: string, value: string][]): Html {
  return html`<dl>
    ${details.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** The whole content of a page that has only a status to show. */
export function renderNotice({ title, message }: { title: string; message: string }): Html {
  return html`<article class="card centered spacious">
    <h1>${title}</h1>
    <p class="caption">${message}</p>
  </article>`;
}

export interface Page {
  language: Language;
  title: string;
  content: Html;
  /** Matches the app's large-text mode. */
  isLargeText?: boolean;
}

/** Sends a page that needs no script and makes no other request. */
export async function sendPage(
  reply: FastifyReply,
  { language, title, content, isLargeText }: Page,
): Promise<FastifyReply> {
  const document = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLE_SHEET}</style>`)}
      </head>
      <body class="${isLargeText ? 'large-text' : ''}">
        <main>${content}</main>
      </body>
    </html>`;
  return reply
    .header('x-robots-tag', 'noindex, nofollow')
    .type('text/html; charset=utf-8')
    .send(String(document));
}
