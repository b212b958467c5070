import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { Logo } from './Logo';
import { Page } from './Screen';

/** Shown while the app reads its storage. */
export function Splash(): ReactElement {
  return (
    <Page>
      <Stack grow align="center" justify="center">
        <Logo size={120} />
      </Stack>
    </Page>
  );
}

export function Failure({ onRetry }: { onRetry(): unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Stack grow justify="center">
        <EmptyState icon={TriangleAlert} title={t('common.crash.title')} message={t('common.crash.message')}>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </Stack>
    </Page>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Failure onRetry={() => this.setState({ hasFailed: false })} /> : this.props.children;
  }
}
