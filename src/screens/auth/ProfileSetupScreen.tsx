import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setProfilePhoto, setUpProfile } from '../../api/account';
import { ProfileFields, type ProfileValues } from '../../components/account/ProfileFields';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { setAccount } from '../../store/session';

export function ProfileSetupScreen({ route }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const { role } = route.params;
  const account = useAccount();
  const { control, handleSubmit } = useForm<ProfileValues>({
    defaultValues: { name: '', photo: null },
  });

  const saveProfile = handleSubmit(async ({ name, gender, photo }) => {
    if (photo) await setProfilePhoto(photo);
    setAccount(await setUpProfile({ role, name, gender }));
  });

  return (
    <Screen
      title={t('auth.profileTitle')}
      footer={<Button label={t('common.next')} requiresConnection onPress={saveProfile} />}
    >
      <ProfileFields control={control} account={account} newRole={role} />
    </Screen>
  );
}
