import { knownBy, type Customer } from '@sunrafter/shared/entities/customer';
import { pinAfterMove } from '@sunrafter/shared/text/addresses';
import { destinationOf, mailUrl, telUrl } from '@sunrafter/shared/text/contactLinks';
import { hasTag, tagsInUse, withTypedTags } from '@sunrafter/shared/text/tags';
import { describe, expect, test } from 'vitest';

describe('a customer is known', () => {
  const anke = { phone: '+49 7661 555014', email: 'anke@example.com' } as Customer;
  const customers = [anke, { phone: null, email: null } as Customer];

  test.each(['07661/555014', '0049 7661 55 50 14', '+49 (0)7661-555014'])('by the phone number %s', (typed) => {
    expect(knownBy(customers, 'phone', typed)).toEqual([anke]);
  });

  test('by an email address in any case', () => {
    expect(knownBy(customers, 'email', ' Anke@Example.com ')).toEqual([anke]);
  });

  test.each(['07661 55501', '555014', '0761 555014', 'anke@example', ' ', null])('not by “%s”', (typed) => {
    expect([...knownBy(customers, 'phone', typed), ...knownBy(customers, 'email', typed)]).toEqual([]);
  });
});

describe('tags', () => {
  const inUse = tagsInUse([{ tags: ['battery', 'Farm'] }, { tags: ['farm'] }, { tags: [] }]);

  test('are one tag in any letter case', () => {
    expect(inUse.map(({ name, count }) => `${name} ${count}`)).toEqual(['Farm 2', 'battery 1']);
    expect(hasTag({ tags: ['farm'] }, 'FARM')).toBe(true);
  });

  test('take the spelling in use, and are never doubled', () => {
    expect(withTypedTags(['battery'], ' FARM,, heat  pump, Battery ', inUse)).toEqual(['battery', 'Farm', 'heat pump']);
  });
});

describe('links', () => {
  test.each([
    ['+49 (0)761 555-020', 'tel:+49761555020'],
    ['(+49) 761 555020', 'tel:+49761555020'],
    ['(0761) 55 50 20', 'tel:0761555020'],
    ['Office: 0761/555020 (after 5 pm)', 'tel:0761555020'],
    ['0761 555020 / 0171 5550123', 'tel:0761555020'],
    ['0761 555020, 0171 5550123', 'tel:0761555020'],
    ['+1 202 555 0142 ext. 12', 'tel:+12025550142,12'],
    ['*21*555#', 'tel:21555'],
  ])('dial “%s” as %s', (phone, url) => expect(telUrl(phone)).toBe(url));

  test('keep an email address from adding to the mail', () => {
    expect(mailUrl('anke@example.com')).toBe('mailto:anke@example.com');
    expect(mailUrl('a+b@example.com?subject=x')).toBe('mailto:a%2Bb@example.com%3Fsubject%3Dx');
  });

  test('lead to the pin, or else to the address', () => {
    expect(destinationOf('Hof 1', { lat: 0, lng: -7.5 })).toBe('0.000000,-7.500000');
    expect(destinationOf('Mühle & Hof #2', { lat: null, lng: null })).toBe('M%C3%BChle%20%26%20Hof%20%232');
    expect(destinationOf(null, { lat: null, lng: null })).toBe('');
  });
});

test('a pin goes when its address changes, and stays when the address is only tidied or first given', () => {
  expect(pinAfterMove('Mühlenweg 14', 'Mühlenweg 41')).toEqual({ lat: null, lng: null });
  expect(pinAfterMove('Mühlenweg 14', null)).toEqual({ lat: null, lng: null });
  expect(pinAfterMove('talstrasse 120 oberried', 'Talstraße 120, Oberried')).toEqual({});
  expect(pinAfterMove('', 'Mühlenweg 14')).toEqual({});
});
