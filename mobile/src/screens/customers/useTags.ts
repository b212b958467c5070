import { memoize } from '@sunrafter/shared/memoize';
import { tagsInUse, type TagUse } from '@sunrafter/shared/text/tags';
import { useTable } from '../../hooks/useRecords';

const tagsOf = memoize(tagsInUse);

/** The tags of all customers, the commonest first. */
export const useTags = (): TagUse[] => tagsOf(useTable('customer').all());
