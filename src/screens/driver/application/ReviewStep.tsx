import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import { submitApplication } from '../../../api/applications';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/types';
import { clearDraft } from '../../../store/application';
import { setAccount } from '../../../store/session';
import { getErrorMessage } from '../../../utils/errorMessage';
import { ApplicationSummary } from './ApplicationSummary';
import type { ApplicationStep } from './steps';
import { StepLoader, StepScreen } from './StepScreen';
import { APPLICATION_QUERY_KEY, useApplication, useDraftDetails } from './useApplication';

/** Returns the step that holds the field or document that a refusal names. */
function findRefusedStep({ details: { field, kind } }: ApiError): ApplicationStep | null {
  if (field === 'licenceNo' || kind === 'licence') return 'ApplicationLicence';
  if (kind) return 'ApplicationDocuments';
  return field ? 'ApplicationVehicle' : null;
}

export function ReviewStep({ navigation }: ScreenProps<'ApplicationReview'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const details = useDraftDetails(useApplication().data);

  function showRefusal(error: unknown): void {
    const message = getErrorMessage(error);
    if (error instanceof ApiError && error.details.field === 'plate') {
      navigation.popTo('ApplicationVehicle', { plateError: message });
      return;
    }
    showToast(message, 'error');
    const step = error instanceof ApiError && findRefusedStep(error);
    if (step) navigation.popTo(step);
  }

  async function submitDraft(): Promise<void> {
    const account = await submitApplication(details);
    await queryClient.invalidateQueries({ queryKey: APPLICATION_QUERY_KEY });
    // A driver who was approved has left this navigator already if the socket was faster.
    if (navigation.isFocused()) navigation.popToTop();
    clearDraft();
    setAccount(account);
  }

  return (
    <StepLoader step="ApplicationReview">
      {({ submission, documents, draftDocuments }) => (
        <StepScreen
          step="ApplicationReview"
          footer={
            <Button
              label={t('membership.form.submit')}
              requiresConnection
              onPress={() => submitDraft().catch(showRefusal)}
            />
          }
        >
          {submission?.status === 'approved' && (
            <Banner message={t('membership.form.reviewWarning')} />
          )}
          <ApplicationSummary
            details={details}
            documents={[...draftDocuments, ...documents]}
            photoLabel={t('membership.form.photoReady')}
            onEdit={(step) => navigation.popTo(step)}
          />
        </StepScreen>
      )}
    </StepLoader>
  );
}
