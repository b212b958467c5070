import type { Company } from '@sunrafter/shared/entities/company';
import type { TFunction } from 'i18next';
import type { PrintableImage } from '../services/documents';
import { panes, paragraph, ruled } from './blocks';
import { html, type Html } from './html';
import { ink, type } from './paper';

const LOGO_BOX = { width: 170, height: 48 };

function logoImage({ dataUrl, width, height }: PrintableImage): Html {
  const scale = Math.min(LOGO_BOX.width / width, LOGO_BOX.height / height);
  const size = `width:${(width * scale).toFixed(1)}pt;height:${(height * scale).toFixed(1)}pt`;
  return html`<img alt="" src="${dataUrl}" style="${size}" />`;
}

/** The company's logo, or else its name, beside its details. */
export function letterhead(
  { name, address, phone, email, taxId }: Pick<Company, 'name' | 'address' | 'phone' | 'email' | 'taxId'>,
  logo: PrintableImage | undefined,
  t: TFunction,
): Html {
  const style = `padding:0 0 10pt 0;${ruled('bottom', ink.orange)}`;
  const details = [address, [phone, email].filter(Boolean).join(' · '), taxId && t('pdf.taxId', { taxId })];
  return panes([
    {
      width: 46,
      style,
      content: logo ? logoImage(logo) : paragraph(name, { size: type.figure, bold: true, color: ink.navy }),
    },
    {
      width: 54,
      style: `${style};text-align:right`,
      content: [
        logo && paragraph(name, { bold: true, color: ink.navy }),
        details.map((detail) => paragraph(detail, { size: type.fine, color: ink.muted })),
      ],
    },
  ]);
}
