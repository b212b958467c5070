import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';

export const oldestEntryFirst = ({ date, createdAt }: LedgerEntry): string => date + createdAt;
