import htmlToPdfmake from 'html-to-pdfmake';
import pdfMake from 'pdfmake/build/pdfmake';
import type { Content, CustomTableLayout, TDocumentDefinitions } from 'pdfmake/interfaces';
import { ink, LINE_HEIGHT, paper, type } from '../../pdf/paper';
import { fontUrls } from './documentFonts';

/** A heading that starts further down the page than this has no room for anything beneath it. */
const LAST_HEADING_RATIO = 0.88;

const defaultStyle = {
  font: 'Inter',
  fontSize: type.body,
  lineHeight: LINE_HEIGHT,
  lineHeightMode: 'css',
  color: ink.text,
};

const none = (): number => 0;
const layout: CustomTableLayout = {
  defaultBorder: false,
  hLineWidth: () => 0.75,
  vLineWidth: none,
  paddingLeft: none,
  paddingRight: none,
  paddingTop: none,
  paddingBottom: none,
};

/** Carries over the HTML and CSS that the converter leaves out. */
function complete({ element, ret: node }: htmlToPdfmake.CustomTagParams): htmlToPdfmake.Node {
  const { style } = element;
  if (element instanceof HTMLTableElement) {
    const widths = Array.from(
      element.querySelectorAll<HTMLElement>(':scope > colgroup > col'),
      (col) => col.style.width,
    );
    const headerRows = element.tHead?.rows.length ?? 0;
    const keepWithHeaderRows = Math.min(1, element.rows.length - headerRows);
    return { ...node, layout, table: { ...node.table, widths, headerRows, keepWithHeaderRows, dontBreakRows: true } };
  }
  if (element instanceof HTMLTableCellElement) {
    const padding = [style.paddingLeft, style.paddingTop, style.paddingRight, style.paddingBottom];
    const digits = style.fontVariantNumeric === 'tabular-nums' && { fontFeatures: ['tnum'] };
    return { ...node, ...digits, margin: padding.map((points) => parseFloat(points) || 0) };
  }
  if (element.matches('body > h2')) return { ...node, headlineLevel: 2 };
  return style.breakInside === 'avoid' ? { ...node, unbreakable: true } : node;
}

function definitionOf(html: string): TDocumentDefinitions {
  const { title, documentElement } = new DOMParser().parseFromString(html, 'text/html');
  const { left, top, right, bottom } = paper.margins;
  return {
    info: { title },
    language: documentElement.lang,
    pageSize: { width: paper.width, height: paper.height },
    pageMargins: [left, top, right, bottom],
    defaultStyle,
    content: htmlToPdfmake(html, { removeTagClasses: true, customTag: complete }) as Content,
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      headlineLevel === 2 && startPosition.verticalRatio > LAST_HEADING_RATIO,
    footer: (page, pages) => ({
      columns: [title, { text: `${page} / ${pages}`, width: 40, alignment: 'right' }],
      margin: [left, bottom / 2 - type.fine, right, 0],
      fontSize: type.fine,
      color: ink.muted,
    }),
  };
}

async function download(url: string): Promise<ArrayBuffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return response.arrayBuffer();
}

export type PdfWriter = (html: string) => Promise<Blob>;

/** Once this resolves, writing needs no network. */
export async function createPdfWriter(): Promise<PdfWriter> {
  const [normal, bold] = await Promise.all([download(fontUrls.normal), download(fontUrls.bold)]);
  pdfMake.setFonts({ Inter: { normal, bold } });
  return (html) => pdfMake.createPdf(definitionOf(html)).getBlob();
}
