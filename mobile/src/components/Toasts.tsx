import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { noticeIcons, type NoticeTone } from './Notice';
import { Text } from './Text';

/** Clears the tab bar and a screen's footer. */
const OFFSET = 100;

export const showToast = (message: string, tone: NoticeTone = 'success'): void =>
  Toast.show({ type: 'themed', text1: message, props: { tone }, visibilityTime: tone === 'success' ? 2500 : 6000 });

function ToastBody({ message, tone }: { message?: string; tone: NoticeTone }): ReactElement {
  const styles = useStyles();
  return (
    <Row role="alert" style={styles.toast}>
      <Icon icon={noticeIcons[tone]} tone={tone} />
      <Text variant="label" style={styles.text}>
        {message}
      </Text>
    </Row>
  );
}

const config: ToastConfig = {
  themed: ({ text1, props, isVisible }) =>
    isVisible && <ToastBody message={text1} tone={(props as { tone: NoticeTone }).tone} />,
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} type="themed" position="bottom" bottomOffset={bottom + OFFSET} />;
}

const useStyles = themedStyles((theme) => ({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.footer,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
