import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../api/applications';
import { RULES } from '../../../api/generated/rules';
import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import type { ScreenProps } from '../../../navigation/types';
import { matchesIdentifier } from './steps';
import { StepLoader, StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';

const TEXT_FIELDS = [
  { name: 'make', nextName: 'model' },
  { name: 'model', nextName: 'color' },
  { name: 'color', nextName: 'plate' },
] as const;

function VehicleForm({
  application,
  refusal,
}: {
  application: Application;
  refusal?: { plateError: string };
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError, setFocus } = useDraftForm(application);
  const continueToLicence = handleSubmit(() => navigation.navigate('ApplicationLicence'));

  useEffect(() => {
    if (refusal) setError('plate', { message: refusal.plateError });
  }, [refusal, setError]);

  return (
    <StepScreen
      step="ApplicationVehicle"
      footer={<Button label={t('common.next')} onPress={continueToLicence} />}
    >
      {TEXT_FIELDS.map(({ name, nextName }) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`membership.form.${name}`)}
          placeholder={t(`membership.form.examples.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={RULES.maxVehicleFieldLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(nextName)}
        />
      ))}
      <FormField
        control={control}
        name="plate"
        label={t('membership.form.plate')}
        placeholder="A01-AAA"
        isMonospaced
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={RULES.maxVehicleFieldLength}
        onSubmitEditing={() => continueToLicence()}
        validate={(plate) =>
          matchesIdentifier(plate, RULES.platePattern) ? undefined : t('errors.invalid_plate')
        }
      />
    </StepScreen>
  );
}

export function VehicleStep({ route }: ScreenProps<'ApplicationVehicle'>): ReactElement {
  return (
    <StepLoader step="ApplicationVehicle">
      {(application) => <VehicleForm application={application} refusal={route.params} />}
    </StepLoader>
  );
}
