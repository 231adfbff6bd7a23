import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { Banner } from './Banner';

/** A failure shown in place. Retry is offered only when repeating the request could succeed. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const canRetry = !(error instanceof ApiError) || error.isTransient;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
