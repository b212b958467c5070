import type { Reader } from '@sunrafter/shared/entities/entity';
import { quoteNumber } from '@sunrafter/shared/entities/quote';
import type { Intent } from '@sunrafter/shared/sync/wire';
import type { Database } from '../database';

/** No sign-in's code has an I in it. */
const SERVER_CODE = 'API';

/** Numbers a new quote that arrives without a number. Any other change passes untouched. */
export function withQuoteNumber(
  intent: Intent,
  db: Database,
  records: Reader & { companyId: string; now: number },
): Intent {
  if (intent.entity !== 'quote' || intent.op !== 'create' || intent.payload.number) return intent;
  for (;;) {
    const count = db.value<number>(
      'UPDATE company_sequences SET quotes_numbered = quotes_numbered + 1 WHERE company_id = ? RETURNING quotes_numbered',
      records.companyId,
    )!;
    const number = quoteNumber(new Date(records.now).getUTCFullYear(), SERVER_CODE, count);
    if (!records.where('quote', 'number', number).length) return { ...intent, payload: { ...intent.payload, number } };
  }
}
