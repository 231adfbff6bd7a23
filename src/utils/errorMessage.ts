import i18next from 'i18next';
import { ApiError } from '../api/ApiError';
import { formatDistance, formatDuration } from './format';

/** Returns what to tell the person about `error`, in their language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError) || !i18next.exists(`errors.${error.code}`)) {
    return i18next.t('errors.internal_error');
  }
  const { distanceMeters, retryAfterSeconds } = error.details;
  const waitSeconds = Number(retryAfterSeconds);
  return i18next.t(`errors.${error.code}`, {
    replace: {
      ...error.details,
      distance: formatDistance(Number(distanceMeters)),
      wait: waitSeconds < 60 ? `${waitSeconds} s` : formatDuration(waitSeconds),
    },
  });
}
