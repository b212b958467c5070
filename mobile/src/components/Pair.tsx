import type { ReactElement, ReactNode } from 'react';
import { useIsDesktop } from '../theme/useTheme';
import { Row, Stack } from './Layout';

interface Props {
  children: [ReactNode, ReactNode];
  /** Gives both the height of the taller. */
  even?: boolean;
}

/** Two things side by side on a desktop, and one above the other on a phone. */
export function Pair({ children: [start, end], even }: Props): ReactElement {
  const isDesktop = useIsDesktop();
  const Frame = isDesktop ? Row : Stack;
  return (
    <Frame gap="md" align={isDesktop && !even ? 'flex-start' : 'stretch'}>
      <Stack grow={isDesktop}>{start}</Stack>
      <Stack grow={isDesktop}>{end}</Stack>
    </Frame>
  );
}
