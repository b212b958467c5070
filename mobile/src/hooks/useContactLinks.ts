import type { Customer } from '@sunrafter/shared/entities/customer';
import type { Request } from '@sunrafter/shared/entities/request';
import { destinationOf, mailUrl, telUrl } from '@sunrafter/shared/text/contactLinks';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '../components/Toasts';

/** Phones hand these to their own maps app, which may work without a signal. */
const DIRECTIONS_TO = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export type Site = Pick<Request, 'siteAddress' | 'lat' | 'lng'>;

type ContactLinks = Partial<Record<'call' | 'write' | 'navigate', () => void>>;

/** The ways to reach a customer. Directions lead to the site if it has a place. One that lacks its detail is absent. */
export function useContactLinks(customer: Customer | undefined, site?: Site): ContactLinks {
  const { t } = useTranslation();
  const opener = (url: string) => () =>
    void Linking.openURL(url).catch(() => showToast(t('customers.actions.noApp'), 'error'));
  const destination =
    (site && destinationOf(site.siteAddress, site)) || (customer && destinationOf(customer.address, customer));
  return {
    call: customer?.phone ? opener(telUrl(customer.phone)) : undefined,
    write: customer?.email ? opener(mailUrl(customer.email)) : undefined,
    navigate: destination ? opener(DIRECTIONS_TO + destination) : undefined,
  };
}
