import { dayOf } from '@sunrafter/shared/dates';
import type { Actor } from '@sunrafter/shared/roles';
import dayjs from 'dayjs';
import { notificationReactions } from '../../server/src/notifications/reactions';
import { Writer } from '../../server/src/records/Writer';
import type { Services } from '../../server/src/services';
import { authorOf, type Author } from './author';

export type Colleague = 'mara' | 'deniz' | 'lea' | 'jonas' | 'tomasz' | 'amira';

/** The sample company's past. Times are days from today, so the company looks the same whenever it is made. */
export class Timeline {
  readonly now: number;
  private readonly events: { at: number; happen(): void }[] = [];
  private readonly writer: Writer;
  private present = 0;

  constructor(
    { db, clock }: Services,
    readonly team: Record<Colleague, Actor>,
  ) {
    this.now = clock.now();
    // With a clock of its own, the notifications that a change raises are as old as the change.
    this.writer = new Writer(db, { now: () => this.present }, notificationReactions(db));
  }

  moment(days: number, hour: number): string {
    return dayjs(this.now)
      .add(days, 'day')
      .startOf('day')
      .add(hour * 60, 'minute')
      .toISOString();
  }

  day(days: number): string {
    return dayOf(this.moment(days, 12));
  }

  /** Notes what a colleague did on that day. What would lie ahead today happens just before now. */
  on(days: number, who: Colleague, act: (author: Author) => void, hour = 9 + (Math.abs(days * 37) % 32) / 4): void {
    const actor = this.team[who];
    const at = Math.min(Date.parse(this.moment(days, hour)), this.now - 25 * 60_000);
    const author = authorOf((work) => this.writer.transact(actor.companyId, work), { actor, at, trusted: true });
    this.events.push({ at, happen: () => act(author) });
  }

  /** Makes the noted changes in the order of their times. */
  play(): void {
    for (const { at, happen } of this.events.splice(0).sort((a, b) => a.at - b.at)) {
      this.present = at;
      happen();
    }
  }
}
