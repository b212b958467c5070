import type { Place } from '@sunrafter/shared/text/places';
import type { Database } from '../database';
import { tables } from '../records/tables';
import { headOf } from '../records/Writer';

/** Sites come first: a site's pin is on the roof, a customer's perhaps on an office. */
const SOURCES = [
  { entity: 'project', column: 'site_address' },
  { entity: 'request', column: 'site_address' },
  { entity: 'customer', column: 'address' },
] as const;

/** One company's addresses that have a position. SQLite cannot search without accents, so they are held in memory. */
export class SavedPlaces {
  private readonly sources = SOURCES.map((source) => ({ ...source, places: new Map<string, Place>() }));
  private seq = 0;

  constructor(
    private readonly db: Database,
    private readonly companyId: string,
  ) {}

  /** Reads only what has changed since the last call. */
  *current(): Iterable<Place> {
    const { db, companyId, seq } = this;
    for (const { entity, column, places } of this.sources) {
      const changed = db.all<Place & { id: string }>(
        `SELECT id, ${column} AS address, lat, lng FROM ${tables[entity].name} WHERE company_id = @companyId AND version > @seq
         UNION ALL
         SELECT id, NULL, NULL, NULL FROM tombstones WHERE company_id = @companyId AND version > @seq AND +entity = @entity`,
        { companyId, seq, entity },
      );
      for (const { id, address, lat, lng } of changed) {
        if (address && lat !== null && lng !== null) places.set(id, { address, lat, lng });
        else places.delete(id);
      }
    }
    this.seq = headOf(db, companyId);
    for (const { places } of this.sources) yield* places.values();
  }
}
