import type { FormField, FormSubmission } from '../contract/forms';
import type { Point } from '../drawing/geometry';
import { smoothPath } from '../drawing/stroke';
import { html, type Html } from '../text/html';
import { formatDateTime } from '../time/display';
import { answerText } from './answers';

export interface FormDocument {
  submission: FormSubmission;
  strokes: readonly Point[][];
  businessName: string;
  guestName: string;
  timezone: string;
}

const SIGNATURE_MARGIN = 8;

function signatureSvg(strokes: FormDocument['strokes']): Html {
  const furthest = (axis: keyof Point): number =>
    strokes.flat().reduce((most, point) => Math.max(most, point[axis]), 0) + SIGNATURE_MARGIN;
  const path = strokes.map(smoothPath).join('');
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="360"
    height="130"
    viewBox="0 0 ${furthest('x')} ${furthest('y')}"
    preserveAspectRatio="xMinYMid meet"
  >
    <path
      d="${path}"
      fill="none"
      stroke="#1e1e2d"
      stroke-width="2.5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}

function answerHtml(field: FormField, { submission, strokes }: FormDocument): Html {
  const isDrawn = field.type === 'signature' && strokes.length > 0;
  const answer = isDrawn ? signatureSvg(strokes) : answerText(field, submission);
  return html`<section>
    <h2 dir="auto">${field.label}</h2>
    <p dir="auto">${answer}</p>
  </section>`;
}

/** A signed form as a whole document, from which every device makes the PDF. */
export function formHtml(form: FormDocument): string {
  const { submission, businessName, guestName, timezone } = form;
  const signedAt = `${formatDateTime(submission.signedAt, timezone)} (${timezone})`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${submission.title}</title>
        <style>
          @page {
            margin: 36pt;
          }
          body {
            margin: 0;
            /* A browser's picture of the page sets text a little low, and would cut the last line. */
            padding-bottom: 16px;
            font:
              15px/1.45 system-ui,
              sans-serif;
            color: #1e1e2d;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 4px 0;
            font-size: 24px;
          }
          h2 {
            margin: 0;
            font-size: 13px;
            color: #626272;
          }
          p {
            margin: 2px 0 12px;
            white-space: pre-wrap;
          }
          section {
            padding-top: 10px;
            border-top: 1px solid #e4e4ea;
            break-inside: avoid;
          }
        </style>
      </head>
      <body>
        <h2 dir="auto">${businessName}</h2>
        <h1 dir="auto">${submission.title}</h1>
        <p dir="auto">${guestName}</p>
        <p dir="auto">${submission.wording}</p>
        ${submission.fields.map((field) => answerHtml(field, form))}
        <section>
          <h2>Submitted</h2>
          <p>${signedAt}</p>
          <h2>Reference ${submission.id}</h2>
        </section>
      </body>
    </html>`.markup;
}
