import { html, type Html } from '@salon/core/text/html';
import type { ReceiptContent, ReceiptRow } from './receipt-content';

// Tables and inline styles, which mail programs and narrow receipt printers both keep.

function rowHtml({ label, amount, notes = [], strong }: ReceiptRow): Html {
  return html`<tr style="vertical-align:top;font-weight:${strong ? 700 : 400}">
    <td style="padding:4px 12px 4px 0;overflow-wrap:anywhere">
      ${label}${notes.map((note) => html`<div style="font-size:12px;color:#626272">${note}</div>`)}
    </td>
    <td style="padding:4px 0;text-align:right;white-space:nowrap">${amount}</td>
  </tr>`;
}

function sectionHtml(rows: ReceiptRow[]): Html {
  return html`<table style="width:100%;padding:8px 0;border-top:1px solid #858594;font:inherit">
    ${rows.map(rowHtml)}
  </table>`;
}

export function receiptHtml({ merchant, title, heading, sections }: ReceiptContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}, ${merchant}</title>
      </head>
      <body style="margin:0;background:#fff;color:#1e1e2d;font:14px/1.4 system-ui,sans-serif">
        <div style="max-width:400px;margin:0 auto;padding:16px">
          <div style="padding-bottom:12px;text-align:center;overflow-wrap:anywhere">
            <h1 style="margin:0;font-size:20px">${merchant}</h1>
            ${heading.map((line) => html`<div>${line}</div>`)}
            <h2 style="margin:8px 0 0;font-size:16px">${title}</h2>
          </div>
          ${sections.map(sectionHtml)}
        </div>
      </body>
    </html>`.markup;
}

export function receiptText({ merchant, title, heading, sections }: ReceiptContent): string {
  const rowLines = ({ label, amount, notes = [] }: ReceiptRow): string[] => [
    `${label}: ${amount}`,
    ...notes.map((note) => `  ${note}`),
  ];
  return [[merchant, ...heading, title], ...sections.map((rows) => rows.flatMap(rowLines))]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
