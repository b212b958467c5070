import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ValueBar } from '../../components/ValueBar';
import { space, type Tone } from '../../theme/tokens';

interface SectionProps {
  title: string;
  /** How its figures are computed. */
  method: string;
  action?: ReactNode;
  children: ReactNode;
}

export function ReportSection({ title, method, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" role="region" aria-label={title} style={styles.section}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {method}
          </Text>
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

export function NothingToShow({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text tone="muted" align="center" style={styles.row}>
        {message}
      </Text>
    </Card>
  );
}

interface RowProps {
  name: string;
  value: string;
  tone?: Tone;
  detail?: string;
  bar: ComponentProps<typeof ValueBar>;
  onPress?(): void;
}

/** A line of a `CardList`: a name and its figure over a bar. */
export function BarRow({ name, value, tone, detail, bar, onPress }: RowProps): ReactElement {
  const content = (
    <>
      <Row align="flex-start">
        <Text variant="label" numberOfLines={2} grow>
          {name}
        </Text>
        <Text variant="label" tone={tone} tabular>
          {value}
        </Text>
      </Row>
      <ValueBar {...bar} />
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  row: { gap: space.sm, paddingVertical: space.md },
});
