import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setProfilePhoto, setUpProfile } from '../../api/account';
import { ApiError } from '../../api/ApiError';
import { ProfileFields, type ProfileValues } from '../../components/account/ProfileFields';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../hooks/useAccount';
import { showToast } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/types';
import { setAccount } from '../../store/session';
import { getErrorMessage } from '../../utils/errorMessage';

export function ProfileSetupScreen({ route }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const { role } = route.params;
  const account = useAccount();
  const { control, handleSubmit } = useForm<ProfileValues>({
    defaultValues: { name: '', photo: null },
  });

  const saveProfile = handleSubmit(async ({ name, gender, photo }) => {
    try {
      if (photo) await setProfilePhoto(photo);
    } catch (error) {
      // A passenger's photo is optional, so a bad network does not hold up the first ride.
      if (role === 'driver' || !(error instanceof ApiError && error.isTransient)) throw error;
      showToast(t('auth.photoNotSaved', { cause: getErrorMessage(error) }), 'error');
    }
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
