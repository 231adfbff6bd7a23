import { CarFront, UserRound } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/ui/Button';
import { ChoiceList } from '../../components/ui/Choices';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';

export function RoleScreen({ navigation }: ScreenProps<'Role'>): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<'passenger' | 'driver'>('passenger');
  return (
    <Screen
      variant="tab"
      title={t('auth.roleTitle')}
      footer={
        <>
          <Button
            label={t('common.next')}
            onPress={() => navigation.navigate('ProfileSetup', { role })}
          />
          <SignOutButton />
        </>
      }
    >
      <Text color="foregroundMuted">{t('auth.roleHint')}</Text>
      <ChoiceList<typeof role>
        label={t('auth.roleTitle')}
        value={role}
        onChange={setRole}
        choices={[
          {
            value: 'passenger',
            icon: UserRound,
            label: t('auth.passenger'),
            description: t('auth.passengerDescription'),
          },
          {
            value: 'driver',
            icon: CarFront,
            label: t('auth.driver'),
            description: t('auth.driverDescription'),
          },
        ]}
      />
    </Screen>
  );
}
