import { html, type Html } from './html';
import { ink, TEXT_WIDTH, type } from './paper';

export interface BarChart {
  /** Each group's bars stand side by side. Leave labels blank where they would crowd. */
  groups: readonly { label: string; bars: readonly { value: number; color: string }[] }[];
  legend: readonly { label: string; color: string }[];
  /** What the groups' labels count, shown before the first. */
  groupName?: string;
  /** A dashed line across the bars. */
  threshold?: { value: number; label: string };
  formatValue(value: number): string;
}

export interface ChartLook {
  width: number;
  height: number;
  fontSize: number;
  fontFamily: string;
  text: string;
  muted: string;
  hairline: string;
}

const onPaper: ChartLook = {
  ...ink,
  width: TEXT_WIDTH,
  height: 170,
  fontSize: type.fine,
  fontFamily: 'Inter, sans-serif',
};

/** Steps of 1, 2 or 5 times a power of ten, from 0 to just past the highest value. */
function ticksUpTo(highest: number): number[] {
  const least = Math.max(highest / 5, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = ([1, 2, 5].find((factor) => factor * power >= least) ?? 10) * power;
  return Array.from({ length: Math.max(Math.ceil(highest / step), 1) + 1 }, (_, index) => index * step);
}

/** An SVG of values from 0 upward, as wide as the page unless its look says otherwise. */
export function barChart(
  { groups, groupName, legend, threshold, formatValue }: BarChart,
  look: ChartLook = onPaper,
): Html {
  const { width, height, fontSize } = look;
  const widthOf = (text: string): number => text.length * fontSize * 0.6;
  const ticks = ticksUpTo(
    Math.max(threshold?.value ?? 0, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value))),
  );
  const left = widthOf(formatValue(ticks.at(-1)!)) + fontSize;
  const [top, bottom] = [fontSize * 3.2, height - fontSize * 2];
  const yOf = (value: number): number => bottom - ((bottom - top) * value) / ticks.at(-1)!;
  const slot = (width - left - fontSize / 2) / groups.length;

  const text = (content: string, x: number, y: number, anchor: string, color = look.muted): Html =>
    html`<text
      x="${x}"
      y="${y}"
      text-anchor="${anchor}"
      fill="${color}"
      font-size="${fontSize}"
      font-family="${look.fontFamily}"
      >${content}</text
    >`;
  const box = (x: number, y: number, across: number, down: number, color: string): Html =>
    html`<rect x="${x}" y="${y}" width="${across}" height="${down}" fill="${color}" />`;
  const level = (value: number, color: string, dashes = 'none'): Html =>
    html`<path
      d="M${left} ${yOf(value)}H${width}"
      stroke="${color}"
      stroke-width="${fontSize / 10}"
      stroke-dasharray="${dashes}"
    />`;

  const keys = legend.map(({ label, color }, index) => {
    const x = legend.slice(0, index).reduce((sum, key) => sum + widthOf(key.label) + fontSize * 2, 0);
    return [
      box(x, fontSize * 0.2, fontSize * 0.85, fontSize * 0.85, color),
      text(label, x + fontSize * 1.3, fontSize, 'start'),
    ];
  });
  const axis = ticks.map((tick) => [
    level(tick, look.hairline),
    text(formatValue(tick), left - fontSize / 2, yOf(tick) + fontSize * 0.35, 'end'),
  ]);
  const columns = groups.map(({ label, bars }, index) => {
    const middle = left + slot * (index + 0.5);
    const across = Math.min((slot * 0.72) / bars.length, fontSize * 4);
    return [
      bars.map(({ value, color }, place) =>
        box(middle + across * (place - bars.length / 2), yOf(value), across, bottom - yOf(value), color),
      ),
      label && text(label, middle, height - fontSize / 2, 'middle'),
    ];
  });
  const name = groupName && text(groupName, left - fontSize / 2, height - fontSize / 2, 'end');
  const line = threshold && [
    level(threshold.value, look.text, '4 3'),
    text(threshold.label, left + fontSize / 3, yOf(threshold.value) - fontSize / 2, 'start', look.text),
  ];
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${width}"
    height="${height}"
    viewBox="0 0 ${width} ${height}"
  >
    ${[keys, axis, name, columns, line]}
  </svg>`;
}
