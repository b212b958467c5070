import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { PendingChange } from '../../sync/pendingChange';
import { TypedValues } from './TypedValues';
import { useChangeWords } from './useChangeWords';

/** A change with what was typed. The headline names what it belongs to, which the device may no longer hold. */
export function ChangeDetails({ change }: { change: PendingChange }): ReactElement {
  const { headline, details } = useChangeWords();
  return (
    <Stack gap="none">
      <Text variant="label">{headline(change)}</Text>
      <TypedValues values={details(change).filter(({ field }) => !field.endsWith('Id'))} />
    </Stack>
  );
}
