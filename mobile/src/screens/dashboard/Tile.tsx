import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size, space } from '../../theme/tokens';

interface Props {
  title: string;
  /** The tile's own figure, as a screen reader says it. */
  value: string;
  /** How that figure looks, if not as plain text. */
  figure?: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A card whose first line opens all the records that it sums up. */
export function Tile({ title, value, figure, onPress, children }: Props): ReactElement {
  return (
    <Card bare style={styles.tile}>
      <Touchable aria-label={`${title}: ${value}`} onPress={onPress} style={styles.title}>
        <Text variant="strong" grow>
          {title}
        </Text>
        {figure ?? (
          <Text variant="strong" tabular>
            {value}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  title: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
