import type { Roof } from '@sunrafter/shared/entities/roofDesign';
import { quoteProduction } from '@sunrafter/shared/finance/quoteForecast';
import { panelsOn } from '@sunrafter/shared/solar/panelLayout';
import { roofPlanSvg } from '@sunrafter/shared/solar/roofPlan';
import { measures } from '../../i18n/lengths';
import { kwhText, kwpText, ratingText } from '../../i18n/solar';
import { heading, note, panes, together } from '../blocks';
import { Html, type Part } from '../html';
import { TEXT_WIDTH } from '../paper';
import { DENSE, facts, table } from '../table';
import type { QuoteContext } from './quoteContext';

const PLAN = { width: Math.floor(TEXT_WIDTH / 2), height: 190 };

function systemFacts({ snapshot, t, format }: QuoteContext): Part {
  const { system } = snapshot;
  const production = quoteProduction(snapshot);
  return (
    system &&
    facts(
      [
        [t('calculator.results.kwp'), kwpText(system.kwp, format)],
        [t('calculator.results.panelCount'), system.panelCount ? format.number(system.panelCount) : null],
        [t('pdf.expectedProduction'), production ? kwhText(production, format) : null],
      ],
      t('pdf.specs.system'),
    )
  );
}

function roofFaces(roof: Roof, { t, format }: QuoteContext): Part {
  const degrees = (angle: number): string => `${format.number(angle, 0)}°`;
  return table(
    [
      { label: t('pdf.specs.face'), width: 28 },
      { label: t('pdf.specs.azimuth'), width: 28, align: 'right' },
      { label: t('pdf.specs.tilt'), width: 22, align: 'right' },
      { label: t('calculator.results.panelCount'), width: 22, align: 'right' },
    ],
    roof.faces
      .filter((face) => panelsOn(roof, face).length)
      .map((face, index) => ({
        cells: [index + 1, degrees(face.azimuthDeg), degrees(face.tiltDeg), format.number(panelsOn(roof, face).length)],
      })),
    DENSE,
    10,
  );
}

function components({ snapshot, t, format }: QuoteContext): Part {
  const { mm } = measures[snapshot.units];
  const rows = snapshot.components.map(({ kind, name, qty, specs }) => {
    const { widthMm, heightMm, efficiency } = specs;
    const details = [
      ratingText(specs, format),
      efficiency && t('pdf.specs.efficiency', { percent: format.percent(efficiency, 2) }),
      widthMm && heightMm && `${format.number(heightMm / mm.scale, 1)}\u00a0×\u00a0${format.measure(widthMm, mm, 1)}`,
    ];
    return { cells: [t(`terms.itemKind.${kind}`), name, details.filter(Boolean).join(' · '), format.number(qty)] };
  });
  return (
    rows.length > 0 &&
    table(
      [
        { label: t('pdf.specs.component'), width: 17, isMuted: true },
        { label: t('pdf.specs.model'), width: 28 },
        { label: t('pdf.specs.details'), width: 45 },
        { label: t('quotes.line.qty'), width: 10, align: 'right' },
      ],
      rows,
      DENSE,
      snapshot.roof ? 12 : 4,
    )
  );
}

export function specifications(context: QuoteContext): Part {
  const { quote, snapshot, t } = context;
  const roof = snapshot.roof?.panels.length ? snapshot.roof : null;
  if (!quote.showSpecs || !(roof || snapshot.system || snapshot.components.length)) return null;
  const summary = roof
    ? panes([
        {
          width: 50,
          content: [
            new Html(roofPlanSvg(roof, { ...PLAN, northLabel: t('pdf.specs.north') })),
            note(t('pdf.specs.plan')),
          ],
        },
        { width: 3 },
        { width: 47, content: [systemFacts(context), roofFaces(roof, context)] },
      ])
    : !snapshot.components.some(({ kind }) => kind === 'panel') && systemFacts(context);
  return together(heading(t('pdf.specs.title')), summary, components(context));
}
