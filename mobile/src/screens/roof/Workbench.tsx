import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Column } from '../../components/Column';
import { radius, space } from '../../theme/tokens';
import { themedStyles, useIsDesktop } from '../../theme/useTheme';

/** A picture that takes all the room it can, with its controls under the thumb or, on a desktop, beside it. */
export function Workbench({ stage, children }: { stage: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <Column style={[styles.bench, isDesktop && styles.sideBySide]}>
      <View style={styles.stage}>{stage}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isDesktop ? styles.beside : styles.beneath}
        contentContainerStyle={styles.controls}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  bench: { flex: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  stage: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.field,
    overflow: 'hidden',
  },
  beneath: { flexGrow: 0, maxHeight: '48%' },
  beside: { flexGrow: 0, width: 340 },
  controls: { gap: space.sm },
}));
