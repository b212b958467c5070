import { Fragment, type ReactElement } from 'react';
import { Divider } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { InfoRow } from '../../components/Rows';

export function TypedValues({ values }: { values: { label: string; text: string }[] }): ReactElement | null {
  if (!values.length) return null;
  return (
    <Stack gap="none">
      {values.map(({ label, text }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <InfoRow label={label} value={text} />
        </Fragment>
      ))}
    </Stack>
  );
}
