import { TriangleAlert } from 'lucide-react-native';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callEmergencyNumber } from '../safety/callEmergencyNumber';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './States';

function RenderErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      variant="plain"
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button
            label={t('safety.sheet.call')}
            variant="dangerLink"
            onPress={callEmergencyNumber}
          />
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.renderErrorTitle')}
        message={t('common.renderErrorMessage')}
      />
    </Screen>
  );
}

/** Catches a render error in `children`, which would otherwise terminate a release build. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
