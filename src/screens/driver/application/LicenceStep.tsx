import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../api/applications';
import { RULES } from '../../../api/generated/rules';
import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import { DocumentCard } from './DocumentCard';
import { matchesIdentifier } from './steps';
import { StepLoader, StepScreen } from './StepScreen';
import { findDocumentUrl } from './useApplication';
import { useDraftForm } from './useDraftForm';

function LicenceForm({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useDraftForm(application);
  const url = findDocumentUrl(application, 'licence');
  const continueToDocuments = handleSubmit(() => {
    if (url) navigation.navigate('ApplicationDocuments');
  });
  return (
    <StepScreen
      step="ApplicationLicence"
      footer={<Button label={t('common.next')} onPress={continueToDocuments} />}
    >
      <FormField
        control={control}
        name="licenceNo"
        label={t('membership.form.licenceNo')}
        isMonospaced
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={RULES.maxVehicleFieldLength}
        validate={(licenceNo) =>
          matchesIdentifier(licenceNo, RULES.licenceNoPattern)
            ? undefined
            : t('errors.invalid_licence_no')
        }
      />
      <DocumentCard kind="licence" url={url} isValidated={formState.isSubmitted} />
    </StepScreen>
  );
}

export function LicenceStep(): ReactElement {
  return (
    <StepLoader step="ApplicationLicence">
      {(application) => <LicenceForm application={application} />}
    </StepLoader>
  );
}
