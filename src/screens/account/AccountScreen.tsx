import { useNavigation } from '@react-navigation/native';
import { CarFront, CreditCard, Flag, KeyRound } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateAccount } from '../../api/account';
import type { Schemas } from '../../api/types';
import { LanguagePicker } from '../../components/account/LanguagePicker';
import { PrivacyRows } from '../../components/account/PrivacyRows';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { DriverPreferences } from '../../components/driver/DriverPreferences';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { Switch } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { setAccount } from '../../store/session';
import { formatVehicle, joinParts } from '../../utils/format';

function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Flag}
      title={t('safety.report.listTitle')}
      onPress={() => navigation.navigate('OwnReports')}
    />
  );
}

function PassengerSection({ startPinEnabled }: { startPinEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t('safety.sheet.title')}</Text>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('account.startPin')}
          subtitle={t('account.startPinHint')}
          trailing={
            <Switch
              label={t('account.startPin')}
              value={startPinEnabled}
              requiresConnection
              onChange={async (value) =>
                setAccount(await updateAccount({ startPinEnabled: value }))
              }
            />
          }
        />
        <ReportsRow />
      </RowGroup>
    </>
  );
}

function ApprovedDriverSection({ vehicle }: { vehicle: Schemas['Vehicle'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CreditCard}
          title={t('account.subscription')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={CarFront}
          title={t('account.application')}
          subtitle={joinParts(formatVehicle(vehicle), vehicle.plate)}
          onPress={() => navigation.navigate('Application')}
        />
        <ReportsRow />
      </RowGroup>
      <DriverPreferences />
    </>
  );
}

export function AccountScreen({ route }: { route: { name: string } }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen variant={route.name === 'Settings' ? 'stack' : 'tab'} title={t('account.title')}>
      <ProfileCard account={account} />
      {account.role === 'passenger' && (
        <PassengerSection startPinEnabled={account.startPinEnabled} />
      )}
      {account.driver?.applicationStatus === 'approved' && (
        <ApprovedDriverSection vehicle={account.driver.vehicle} />
      )}
      <LanguagePicker />
      <PrivacyRows />
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
