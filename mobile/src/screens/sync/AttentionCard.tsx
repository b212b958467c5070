import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

interface Props {
  kind: 'refused' | 'replaced';
  title: string;
  reason: string;
  children: ReactNode;
}

export function AttentionCard({ kind, title, reason, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Stack gap="sm">
        <Row align="flex-start">
          <Text variant="strong" grow>
            {title}
          </Text>
          <Badge label={t(`sync.${kind}`)} tone={kind === 'refused' ? 'error' : 'info'} />
        </Row>
        <Text variant="small" tone="secondary">
          {reason}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
