import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const noticeIcons = { info: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };
export type NoticeTone = keyof typeof noticeIcons;

/** A sentence that stands out from the page, with what to do about it beneath. */
export function Notice({
  message,
  tone = 'info',
  children,
}: {
  message: string;
  tone?: NoticeTone;
  children?: ReactNode;
}): ReactElement {
  const theme = useTheme();
  return (
    <Stack
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(theme[tone]) }]}
    >
      <Row align="flex-start">
        <Icon icon={noticeIcons[tone]} tone={tone} />
        <Text variant="small" grow>
          {message}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.card } });
