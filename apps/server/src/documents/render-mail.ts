import { formatRupees } from '@chit/domain';

import type { ContentBlock, DocumentContent, DocumentField } from './document-content.ts';
import { MAIL_STYLES } from './mail-styles.ts';

interface CountRow {
  label: string;
  count: number;
  note: string;
}

export type MailBlock = ContentBlock | { type: 'counts'; rows: CountRow[] };
export type MailContent = DocumentContent<MailBlock>;

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** Returns no element for absent or empty `text`. */
function renderElement(tagName: string, style: string, text: string | undefined): string {
  return text ? `<${tagName} style="${style}">${escapeHtml(text)}</${tagName}>` : '';
}

function renderField({ label, value }: DocumentField): string {
  const labelHtml = renderElement('div', MAIL_STYLES.fieldLabel, label);
  const valueHtml = renderElement('div', MAIL_STYLES.fieldValue, value);
  return `<div style="${MAIL_STYLES.row}">${labelHtml}${valueHtml}</div>`;
}

function renderCountRow({ label, count, note }: CountRow): string {
  return `<tr>
    <td style="${MAIL_STYLES.row}">
      ${escapeHtml(label)}${renderElement('div', MAIL_STYLES.note, note)}
    </td>
    <td style="${MAIL_STYLES.count}">${count}</td>
  </tr>`;
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.type) {
    case 'amount': {
      const amountStyle = block.isVoid ? MAIL_STYLES.voidAmount : MAIL_STYLES.amount;
      return `<div style="${MAIL_STYLES.paragraph}">
        ${renderElement('div', MAIL_STYLES.mutedText, block.label)}
        ${renderElement('div', amountStyle, formatRupees(block.amountPaise))}
        ${renderElement('div', MAIL_STYLES.mutedText, block.note)}
      </div>`;
    }
    case 'fields':
      return `<div style="${MAIL_STYLES.list}">${block.rows.map(renderField).join('\n')}</div>`;
    case 'counts':
      return `<table style="${MAIL_STYLES.list}">${block.rows.map(renderCountRow).join('')}</table>`;
    case 'heading':
      return renderElement('h2', MAIL_STYLES.heading, block.text);
    case 'paragraph':
    case 'warning':
      return renderElement('p', MAIL_STYLES[block.type], block.text);
  }
}

/** The layout is a table, because Outlook applies padding to table cells only. */
function renderHtml({ language, issuer, title, blocks }: MailContent): string {
  const footerLines = [issuer.name, ...issuer.details].map(escapeHtml);
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="${MAIL_STYLES.body}">
    <table role="presentation" align="center" cellspacing="0" style="${MAIL_STYLES.card}">
      <tr><td style="${MAIL_STYLES.header}">
        ${renderElement('p', MAIL_STYLES.issuer, issuer.name)}
        ${renderElement('h1', MAIL_STYLES.title, title)}
      </td></tr>
      <tr><td style="${MAIL_STYLES.content}">${blocks.map(renderHtmlBlock).join('\n')}</td></tr>
      <tr><td style="${MAIL_STYLES.footer}">${footerLines.join('<br>')}</td></tr>
    </table>
  </body>
</html>`;
}

function renderTextRow(label: string, value: string | number, note?: string): string {
  return note ? `${label}: ${value}\n${note}` : `${label}: ${value}`;
}

function renderTextBlock(block: MailBlock): string {
  switch (block.type) {
    case 'amount':
      return renderTextRow(block.label, formatRupees(block.amountPaise), block.note);
    case 'fields':
      return block.rows.map((row) => renderTextRow(row.label, row.value)).join('\n');
    case 'counts':
      return block.rows.map((row) => renderTextRow(row.label, row.count, row.note)).join('\n');
    case 'heading':
    case 'paragraph':
    case 'warning':
      return block.text;
  }
}

function renderText({ issuer, title, blocks }: MailContent): string {
  const footer = [issuer.name, ...issuer.details].join('\n');
  return [title, ...blocks.map(renderTextBlock), footer].join('\n\n');
}

export function renderMail(content: MailContent): { text: string; html: string } {
  return { text: renderText(content), html: renderHtml(content) };
}
