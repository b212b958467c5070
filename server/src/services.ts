import type { Clock } from '@sunrafter/shared/dates';
import type { Logger } from 'pino';
import type { Database } from './database';
import type { FileFolder } from './files/FileFolder';
import type { Mailer } from './mail/mailer';
import type { Writer } from './records/Writer';

/** What an entry point hands to the server. */
export interface Dependencies {
  db: Database;
  /** Absent when no mail server is set up. */
  mailer: Mailer | undefined;
  files: FileFolder;
  clock: Clock;
  logger: Logger;
}

export interface Services extends Dependencies {
  writer: Writer;
}
