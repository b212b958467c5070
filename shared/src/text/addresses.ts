import { fold } from './search';

interface Pin {
  lat: number | null;
  lng: number | null;
}

const bare = (address: string | null): string =>
  fold(address ?? '')
    .replace(/[\s,.]+/g, ' ')
    .trim();

/** Whether two addresses differ in nothing but case, accents and punctuation. */
export const isSameAddress = (a: string | null, b: string | null): boolean => bare(a) === bare(b);

/** The fields to save with an edited address. A pin belongs to the address it was set for, and goes with it. */
export const pinAfterMove = (before: string | null, after: string | null): Partial<Pin> =>
  !before || isSameAddress(before, after) ? {} : { lat: null, lng: null };

/** The same for a request or project. A new one at the customer's own address takes their pin. */
export function sitePin(
  address: string,
  before: { siteAddress: string } | undefined,
  customer: (Pin & { address: string | null }) | undefined,
): Partial<Pin> {
  if (before) return pinAfterMove(before.siteAddress, address);
  return customer && isSameAddress(customer.address, address) ? { lat: customer.lat, lng: customer.lng } : {};
}
