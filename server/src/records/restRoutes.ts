import { randomUUID } from 'node:crypto';
import { entities, entityNames, type EntityName } from '@sunrafter/shared/entities';
import { can, hiddenFields } from '@sunrafter/shared/entities/access';
import { projectIdFor } from '@sunrafter/shared/entities/conversion';
import type { AnyRecord } from '@sunrafter/shared/entities/entity';
import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import type { Fields, Intent } from '@sunrafter/shared/sync/wire';
import { check } from '@sunrafter/shared/validation/check';
import { optionalId } from '@sunrafter/shared/validation/fields';
import { Router, type Request } from 'express';
import { authenticate } from '../auth/signIns';
import type { Database } from '../database';
import { bodyFields, pathId, queryInteger } from '../http/input';
import type { Services } from '../services';
import { CompanyRecords } from './CompanyRecords';
import { derivedValues } from './derivedValues';
import { tables, visibleRows } from './tables';

const DEFAULT_PAGE = 100;
const LARGEST_PAGE = 1000;

/** A record as this member gets it: with derived values, and without what the role must not see. */
function present(db: Database, actor: Actor, entity: EntityName, record: AnyRecord): Fields {
  const reply: Fields = { ...record, ...derivedValues[entity]?.(record as never, db) };
  for (const field of hiddenFields(entity, actor.role)) delete reply[field];
  return reply;
}

export function restRoutes(services: Services): Router {
  const { db, writer } = services;
  const router = Router();

  function read(actor: Actor, entity: EntityName, id: string): Fields {
    return present(db, actor, entity, new CompanyRecords(db, actor.companyId).getAs(actor, entity, id));
  }

  function write(actor: Actor, intent: Intent): void {
    writer.transact(actor.companyId, (tx) => tx.apply(intent, { actor }));
  }

  function list(actor: Actor, entity: EntityName, req: Request): { items: Fields[]; nextCursor: string | null } {
    if (!can(actor, 'read', entity)) throw new Refusal('forbidden');
    const limit = queryInteger(req, 'limit', 1, LARGEST_PAGE) ?? DEFAULT_PAGE;
    const after = queryInteger(req, 'cursor', 0, Number.MAX_SAFE_INTEGER) ?? 0;
    const { name, asJson } = tables[entity];
    const rows = db.all<{ rowid: number; json: string }>(
      `SELECT rowid, ${asJson} AS json FROM ${name}
       WHERE ${visibleRows(entity, actor.role)} AND rowid > @after ORDER BY rowid LIMIT @limit + 1`,
      { ...actor, after, limit },
    );
    return {
      items: rows.slice(0, limit).map(({ json }) => present(db, actor, entity, JSON.parse(json) as AnyRecord)),
      nextCursor: rows.length > limit ? String(rows[limit - 1]!.rowid) : null,
    };
  }

  router.post('/requests/:id/convert', (req, res) => {
    const actor = authenticate(services, req);
    const request = new CompanyRecords(db, actor.companyId).getAs(actor, 'request', pathId(req));
    const recordId = request.projectId ?? projectIdFor(request.id);
    if (!request.projectId)
      write(actor, { entity: 'project', recordId, op: 'create', payload: { requestId: request.id } });
    res.status(request.projectId ? 200 : 201).json(read(actor, 'project', recordId));
  });

  for (const entity of entityNames) {
    const { path } = entities[entity];
    router
      .route(`/${path}`)
      .get((req, res) => {
        res.json(list(authenticate(services, req), entity, req));
      })
      .post((req, res) => {
        const actor = authenticate(services, req);
        const payload = bodyFields(req);
        const recordId = check(optionalId(), payload.id, 'id') ?? randomUUID();
        write(actor, { entity, recordId, op: 'create', payload });
        res.status(201).json(read(actor, entity, recordId));
      });
    router
      .route(`/${path}/:id`)
      .get((req, res) => {
        res.json(read(authenticate(services, req), entity, pathId(req)));
      })
      .patch((req, res) => {
        const actor = authenticate(services, req);
        write(actor, { entity, recordId: pathId(req), op: 'update', payload: bodyFields(req) });
        res.json(read(actor, entity, pathId(req)));
      })
      .delete((req, res) => {
        write(authenticate(services, req), { entity, recordId: pathId(req), op: 'delete', payload: {} });
        res.status(204).end();
      });
  }
  return router;
}
