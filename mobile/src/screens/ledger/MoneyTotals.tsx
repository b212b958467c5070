import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

type Line = [label: string, amount: number];

function TotalsRow({ line: [label, amount], isResult }: { line: Line; isResult?: boolean }): ReactElement {
  const money = useFormat().money(amount);
  return (
    <Row wrap justify="space-between" accessible role="group" aria-label={`${label}: ${money}`}>
      <Text variant={isResult ? 'strong' : 'small'} tone={isResult ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={isResult ? 'title' : 'small'} tone={isResult && amount < 0 ? 'error' : 'text'} tabular>
        {money}
      </Text>
    </Row>
  );
}

/** Signed amounts, and beneath a rule what they come to. */
export function MoneyTotals({ lines, result }: { lines: Line[]; result: Line }): ReactElement {
  return (
    <Card raised style={styles.card}>
      {lines.map((line) => (
        <TotalsRow key={line[0]} line={line} />
      ))}
      <Divider />
      <TotalsRow line={result} isResult />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
