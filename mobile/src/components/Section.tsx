import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack style={styles.section}>
      <Row>
        <Text variant="subheading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.xs } });
