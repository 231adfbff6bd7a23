import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../api/applications';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/types';
import { DocumentCard } from './DocumentCard';
import { SUPPORTING_DOCUMENT_KINDS } from './steps';
import { StepLoader, StepScreen } from './StepScreen';
import { findDocumentUrl } from './useApplication';

export function DocumentsStep({ navigation }: ScreenProps<'ApplicationDocuments'>): ReactElement {
  const { t } = useTranslation();
  const [isValidated, setIsValidated] = useState(false);

  function continueToReview(application: Application): void {
    setIsValidated(true);
    if (SUPPORTING_DOCUMENT_KINDS.every((kind) => findDocumentUrl(application, kind))) {
      navigation.navigate('ApplicationReview');
    }
    // The card that lacks its photo may be scrolled out of view.
    else showToast(t('errors.document_missing'), 'error');
  }

  return (
    <StepLoader step="ApplicationDocuments">
      {(application) => (
        <StepScreen
          step="ApplicationDocuments"
          footer={<Button label={t('common.next')} onPress={() => continueToReview(application)} />}
        >
          {SUPPORTING_DOCUMENT_KINDS.map((kind) => (
            <DocumentCard
              key={kind}
              kind={kind}
              url={findDocumentUrl(application, kind)}
              isValidated={isValidated}
            />
          ))}
        </StepScreen>
      )}
    </StepLoader>
  );
}
