import { Venus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDriverPreferences } from '../../api/driving';
import type { RequestBody } from '../../api/types';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NAVIGATION_APPS } from '../../services/navigationApps';
import { useIsConnected } from '../../store/connection';
import { setAccount } from '../../store/session';
import { RowGroup } from '../ui/Card';
import { ChoiceChips } from '../ui/Choices';
import { ListRow } from '../ui/Rows';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';

async function savePreferences(changes: RequestBody<'updateDriverPreferences'>): Promise<void> {
  setAccount(await updateDriverPreferences(changes));
}

/** The driver's section of the account screen. It is empty for anyone who has not applied. */
export function DriverPreferences(): ReactElement | null {
  const { t } = useTranslation();
  const { driver, gender } = useAccount();
  const isConnected = useIsConnected();
  const saveAction = useAsyncAction(savePreferences);
  if (!driver) return null;
  return (
    <>
      <Text variant="label">{t('driver.preferences.navigationApp')}</Text>
      <ChoiceChips
        label={t('driver.preferences.navigationApp')}
        choices={NAVIGATION_APPS.map((value) => ({
          value,
          label: t(`driver.navigationApps.${value}`),
          disabled: !isConnected || saveAction.isRunning,
        }))}
        value={driver.navApp}
        onChange={(navApp) => saveAction.run({ navApp })}
      />
      {(gender === 'woman' || driver.womenPassengersOnly) && (
        <RowGroup>
          <ListRow
            icon={Venus}
            tone="womenOnly"
            title={t('driver.preferences.womenPassengersOnly')}
            subtitle={t('driver.preferences.womenPassengersOnlyHint')}
            trailing={
              <Switch
                label={t('driver.preferences.womenPassengersOnly')}
                color="womenOnly"
                value={driver.womenPassengersOnly}
                requiresConnection
                onChange={(womenPassengersOnly) => savePreferences({ womenPassengersOnly })}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
