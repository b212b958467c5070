import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { noticeIcons } from '../../components/Notice';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

/** A line over the picture: what the current tool does or, in its place, why the last action was refused. */
export function Hint({ hint, refusal }: { hint: string; refusal?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row key={refusal} role={refusal ? 'alert' : undefined} style={[styles.hint, Boolean(refusal) && styles.refusal]}>
      {refusal ? <Icon icon={noticeIcons.error} tone="error" size={16} /> : null}
      <Text
        variant={refusal ? 'tag' : 'caption'}
        tone={refusal ? 'text' : 'secondary'}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {refusal ?? hint}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.footer,
  },
  refusal: { borderColor: theme.error },
  text: { flexShrink: 1 },
}));
