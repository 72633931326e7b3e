import type { Language } from '@chit/domain';

import type { DocumentField } from './pdf-document.ts';

/** Every string is shown literally, so the caller translates and formats it. */
export interface MailContent {
  language?: Language;
  issuerName?: string;
  heading: string;
  paragraphs: string[];
  rows?: DocumentField[];
}

/** Many mail clients discard style sheets, so every element carries its style inline. */
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F7F5F0;color:#13211D;font:16px/1.6 system-ui,Roboto,Arial,sans-serif;word-break:break-word',
  card: 'max-width:560px;margin:0 auto;background:#FFFFFF;border:1px solid #E6E2D8;border-radius:20px;overflow:hidden',
  header: 'padding:24px;background:#0C5446',
  issuer: 'margin:0 0 4px;color:#F4BE4F;font-weight:600',
  heading: 'margin:0;color:#FFFFFF;font-size:24px;line-height:1.4;font-weight:600',
  content: 'padding:24px 24px 12px',
  paragraph: 'margin:0 0 16px',
  table: 'width:100%;border-collapse:collapse;table-layout:fixed',
  label:
    'padding:12px 12px 12px 0;border-top:1px solid #E6E2D8;color:#56645F;font-weight:400;text-align:left;vertical-align:top',
  value:
    'padding:12px 0;border-top:1px solid #E6E2D8;font-weight:600;text-align:right;vertical-align:top',
};

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll('\n', '<br>');
}

function renderParagraph(text: string, style: string): string {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

function renderRow({ label, value }: DocumentField): string {
  return `<tr>
    <th scope="row" style="${STYLES.label}">${escapeHtml(label)}</th>
    <td style="${STYLES.value}">${escapeHtml(value)}</td>
  </tr>`;
}

function renderHtml({
  language = 'en',
  issuerName,
  heading,
  paragraphs,
  rows = [],
}: MailContent): string {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="${STYLES.body}">
    <div style="${STYLES.card}">
      <div style="${STYLES.header}">
        ${issuerName ? renderParagraph(issuerName, STYLES.issuer) : ''}
        <h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
      </div>
      <div style="${STYLES.content}">
        ${paragraphs.map((text) => renderParagraph(text, STYLES.paragraph)).join('\n')}
        <table style="${STYLES.table}">${rows.map(renderRow).join('\n')}</table>
      </div>
    </div>
  </body>
</html>`;
}

function renderText({ issuerName, heading, paragraphs, rows = [] }: MailContent): string {
  const rowLines = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [heading, ...paragraphs, rowLines, issuerName].filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): { text: string; html: string } {
  return { text: renderText(content), html: renderHtml(content) };
}
