import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Application } from '../../../api/applications';
import { QueryContent } from '../../../components/ui/QueryContent';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { APPLICATION_STEPS, type ApplicationStep } from './steps';
import { useApplication } from './useApplication';

interface StepScreenProps extends PropsWithChildren {
  step: ApplicationStep;
  footer?: ReactNode;
}

/** The frame of a form step: its title, its progress and what it is for. */
export function StepScreen({ step, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const stepIndex = APPLICATION_STEPS.indexOf(step);
  return (
    <Screen
      title={t(`membership.steps.${step}.title`)}
      footer={footer}
      headerAction={
        <Text variant="label">
          {t('membership.form.progress', {
            number: stepIndex + 1,
            total: APPLICATION_STEPS.length,
          })}
        </Text>
      }
    >
      <View aria-hidden className="flex-row gap-1.5">
        {APPLICATION_STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-surfaceMuted'}`}
          />
        ))}
      </View>
      <Text color="foregroundMuted">{t(`membership.steps.${step}.description`)}</Text>
      {children}
    </Screen>
  );
}

/** Renders a step once the application is loaded, and its loading or error state until then. */
export function StepLoader({
  step,
  children,
}: {
  step: ApplicationStep;
  children(application: Application): ReactElement;
}): ReactElement {
  const query = useApplication();
  if (query.data) return children(query.data);
  return (
    <StepScreen step={step}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StepScreen>
  );
}
