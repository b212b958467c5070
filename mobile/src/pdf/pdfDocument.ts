import type { Language } from '@sunrafter/shared/text/languages';
import { html, Html, type Part } from './html';
import { ink, LINE_HEIGHT, paper, SHEET_PIXELS, type } from './paper';

const { top, right, bottom, left } = paper.margins;
const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
const FONTS = 'Inter, -apple-system, Roboto, system-ui, sans-serif';

const cssString = (text: string): string =>
  `"${Array.from(text, (sign) => `\\${sign.codePointAt(0)!.toString(16)} `).join('')}"`;

/** For a web view. pdfmake reads only inline styles, and is given the same rules in its own terms. */
const styleSheet = (title: string): Html =>
  new Html(`<style>
@page { margin: ${margins}; font: ${type.fine}pt ${FONTS}; color: ${ink.muted};
  @bottom-left { content: ${cssString(title)} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap } }
html { background: ${ink.white}; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; font: ${type.body}pt/${LINE_HEIGHT} ${FONTS}; color: ${ink.text}; overflow-wrap: break-word }
@media screen { body { padding: ${margins} } }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
td { padding: 0; vertical-align: top }
tr { break-inside: avoid }
h2 { break-after: avoid }
svg { display: block; width: 100%; height: auto }
</style>`);

/** A whole document, for `renderPdf` and `DocumentView`. Its title also runs along the foot of each page. */
export const pdfDocument = ({ title, language }: { title: string; language: Language }, body: Part): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${SHEET_PIXELS}" />
        <title>${title}</title>
        ${styleSheet(title)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
