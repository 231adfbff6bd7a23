import { MapPin, MapPinOff, Power, Radar, Route } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import {
  getTrackingProblem,
  requestTrackingPermission,
  useTrackingPermission,
} from '../../hooks/useTrackingPermission';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/AppServices';
import { openLocationSettings } from '../../services/locationSettings';
import { goOnline } from './goOnline';

const PURPOSES = [
  { name: 'offers', icon: Radar },
  { name: 'trips', icon: Route },
  { name: 'control', icon: Power },
] as const;

/** The disclosure and consent that the stores require before the always-on prompt. */
export function LocationDisclosureScreen({
  navigation,
}: ScreenProps<'LocationDisclosure'>): ReactElement {
  const { t } = useTranslation();
  const { location, notifications } = useServices();
  const permission = useTrackingPermission();
  const problem = getTrackingProblem(permission);

  async function requestAndGoOnline(): Promise<void> {
    if ((await requestTrackingPermission(location)) !== 'granted') return;
    await goOnline(notifications);
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          {problem ? (
            <>
              <Banner icon={MapPinOff} message={t(`driver.location.problems.${problem}`)} />
              <Button
                label={t('common.openSettings')}
                onPress={() => openLocationSettings(problem)}
              />
            </>
          ) : (
            <Button
              label={t(
                permission === 'granted' ? 'driver.location.goOnline' : 'driver.location.accept',
              )}
              requiresConnection
              onPress={requestAndGoOnline}
            />
          )}
          <Button
            label={t('driver.location.decline')}
            variant="mutedLink"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <IconTile icon={MapPin} size={64} />
      <Text variant="title">{t('driver.location.title')}</Text>
      <Text color="foregroundMuted">{t('driver.location.disclosure')}</Text>
      <RowGroup>
        {PURPOSES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`driver.location.purposes.${name}`)}
            subtitle={t(`driver.location.purposes.${name}Hint`)}
          />
        ))}
      </RowGroup>
      {!problem && (
        <Text variant="caption" color="foregroundMuted">
          {t('driver.location.nextStep')}
        </Text>
      )}
    </Screen>
  );
}
