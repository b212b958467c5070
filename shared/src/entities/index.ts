import { calcResult, type CalcResult } from './calcResult';
import { company, type Company } from './company';
import { contactLog, type ContactLog } from './contactLog';
import { customer, type Customer } from './customer';
import type { Entity } from './entity';
import { fileRecord, type FileRecord } from './fileRecord';
import { ledgerEntry, type LedgerEntry } from './ledgerEntry';
import { member, type Member } from './member';
import { notification, type Notification } from './notification';
import { project, type Project } from './project';
import { quote, type Quote } from './quote';
import { replacedEdit, type ReplacedEdit } from './replacedEdit';
import { request, type Request } from './request';
import { roofDesign, type RoofDesign } from './roofDesign';
import { stockItem, type StockItem } from './stockItem';
import { stockMove, type StockMove } from './stockMove';
import { task, type Task } from './task';

interface Records {
  company: Company;
  member: Member;
  customer: Customer;
  contactLog: ContactLog;
  request: Request;
  project: Project;
  task: Task;
  fileRecord: FileRecord;
  ledgerEntry: LedgerEntry;
  stockItem: StockItem;
  stockMove: StockMove;
  calcResult: CalcResult;
  roofDesign: RoofDesign;
  quote: Quote;
  notification: Notification;
  replacedEdit: ReplacedEdit;
}

export type EntityName = keyof Records;
export type RecordOf<E extends EntityName> = Records[E];

const declarations: { [E in EntityName]: Entity<RecordOf<E>> } = {
  company,
  member,
  customer,
  contactLog,
  request,
  project,
  task,
  fileRecord,
  ledgerEntry,
  stockItem,
  stockMove,
  calcResult,
  roofDesign,
  quote,
  notification,
  replacedEdit,
};

/** The declarations with their record types erased, for code that treats all entities alike. */
export const entities = declarations as unknown as Record<EntityName, Entity>;

export const entityNames = Object.keys(entities) as EntityName[];

export const isEntityName = (name: unknown): name is EntityName => entityNames.includes(name as EntityName);
