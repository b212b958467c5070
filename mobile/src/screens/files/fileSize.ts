import type { Format } from '../../i18n/format';

const KB = 1024;

/** Rounded up, so that a file just over the limit never reads as the limit itself. */
export function fileSize(bytes: number, format: Format): string {
  const kilobytes = Math.ceil(bytes / KB);
  if (kilobytes < 1000) return `${format.number(kilobytes)}\u00a0KB`;
  return `${format.number(Math.ceil((kilobytes * 10) / KB) / 10)}\u00a0MB`;
}
