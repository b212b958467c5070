import { randomUUID } from 'node:crypto';
import { quoteNumber } from '@sunrafter/shared/entities/quote';
import { fold } from '@sunrafter/shared/text/search';
import { calculatorInputs, quoteLines, systemFor, type ItemIds, type System } from './catalogue';
import { roofFor } from './roofs';
import type { Story } from './stories';
import type { Colleague, Timeline } from './timeline';

/** A story with the ids that its records will have. */
export interface Job extends Story {
  seller: Colleague;
  isAssigned: boolean;
  /** Its place among the stories. */
  index: number;
  customerId: string;
  requestId: string;
  quoteId: string;
  system: System;
}

export const jobFor = (story: Story, index: number): Job => ({
  ...story,
  index,
  seller: story.seller ?? 'lea',
  isAssigned: story.seller !== null,
  customerId: randomUUID(),
  requestId: randomUUID(),
  quoteId: randomUUID(),
  system: systemFor(story.panels, story.tags.includes('Battery')),
});

/** Days from the first contact to the customer's answer. */
export const DAYS_TO_DECIDE = 19;

const quoteCodes: Partial<Record<Colleague, string>> = { mara: 'M4V', deniz: 'K7D', lea: 'S2E' };

function emailOf({ name, isBusiness }: Story): string {
  const words = fold(name).match(/[a-z]{2,}/g)!;
  return isBusiness ? `info@${words.slice(0, 3).join('-')}.example` : `${words.join('.')}@mail.example`;
}

function addEnquiry(timeline: Timeline, job: Job): void {
  const { name, address, tags, source, customerId, index, next } = job;
  const [lat, lng] = job.position;
  const sellerId = timeline.team[job.seller].id;
  timeline.on(-job.age, job.seller === 'mara' ? 'lea' : 'mara', (author) => {
    const contact = { phone: `+49 761 5550 ${120 + index * 17}`, email: emailOf(job), address, lat, lng };
    const type = job.isBusiness ? 'business' : 'person';
    author.create('customer', { type, name, tags, ownerId: sellerId, ...contact }, customerId);
    const plan = { assigneeId: job.isAssigned ? sellerId : null, nextActionAt: next ? timeline.moment(...next) : null };
    const site = { siteAddress: address, lat, lng };
    author.create('request', { customerId, source, notes: job.wish, ...site, ...plan }, job.requestId);
  });
}

/** The way from the first call to the customer's answer, as far as this job has come. */
export function addSale(timeline: Timeline, job: Job, items: ItemIds): void {
  const { customerId, requestId, quoteId, seller, reached, system } = job;
  const after = (days: number, act: Parameters<Timeline['on']>[2]): void => timeline.on(days - job.age, seller, act);

  addEnquiry(timeline, job);
  if (reached === 'new') return;
  const inputs = calculatorInputs(system, items);
  after(1, (author) => {
    const text = `Went through last year’s bill: about ${inputs.monthlyKwh} kWh a month. Photos of the meter cabinet will follow.`;
    author.create('contactLog', { customerId, kind: 'call', text });
    author.update('request', requestId, { status: 'contacted' });
  });
  if (reached === 'contacted') return;
  after(6, (author) => {
    const entry =
      reached === 'site_visit'
        ? { kind: 'note', text: `The plans suggest room for ${job.panels} panels. Bring the long ladder.` }
        : { kind: 'visit', text: `Measured the roof: ${job.panels} panels fit. Rafters and covering are sound.` };
    author.create('contactLog', { customerId, ...entry });
    author.update('request', requestId, { status: 'site_visit' });
    const calcResultId = author.create('calcResult', { requestId, inputs }).id;
    const roofDesignId = author.create('roofDesign', { requestId, ...roofFor(job, system, items) }).id;
    const number = quoteNumber(Number(timeline.day(6 - job.age).slice(0, 4)), quoteCodes[seller]!, job.index + 1);
    // Germany charges no VAT on a home's solar system.
    const rates = job.isBusiness ? { discountPct: 3 } : { vatPct: 0 };
    const lines = quoteLines(system, items);
    author.create(
      'quote',
      { requestId, number, lines, calcResultId, roofDesignId, showFinancials: true, ...rates },
      quoteId,
    );
  });
  if (reached === 'site_visit') return;
  after(9, (author) => {
    const { number } = author.update('quote', quoteId, { status: 'sent' });
    author.create('contactLog', { customerId, kind: 'email', text: `Sent quote ${number} with the savings forecast.` });
  });
  if (reached === 'quoted') return;
  after(DAYS_TO_DECIDE, (author) => {
    const isLost = reached === 'lost';
    const text = isLost
      ? 'Went with a cheaper offer. Happy to hear from us about a battery.'
      : 'Accepted the quote. Agreed on 30% down and the rest at handover.';
    author.create('contactLog', { customerId, kind: 'call', text });
    author.update('quote', quoteId, { status: isLost ? 'rejected' : 'accepted' });
    if (isLost) author.update('request', requestId, { status: 'lost' });
  });
}
