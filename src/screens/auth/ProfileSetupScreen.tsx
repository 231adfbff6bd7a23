import { UserRound } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setProfilePhoto, setUpProfile } from '../../api/account';
import { RULES } from '../../api/generated/rules';
import type { Gender } from '../../api/types';
import type { LocalImage } from '../../api/upload';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/Choices';
import { FormField } from '../../components/ui/FormField';
import { IconTile } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { FieldError } from '../../components/ui/TextField';
import type { ScreenProps } from '../../navigation/types';
import { pickProfilePhoto } from '../../services/imagePicker';
import { setAccount } from '../../store/session';

const GENDERS: Gender[] = ['woman', 'man', 'other', 'undisclosed'];

interface ProfileValues {
  name: string;
  gender: Gender;
  photo: LocalImage | null;
}

export function ProfileSetupScreen({
  route: {
    params: { role },
  },
}: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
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
      <Controller
        control={control}
        name="photo"
        rules={{ required: role === 'driver' && t('auth.photoRequired') }}
        render={({ field, fieldState }) => (
          <View className="items-center">
            {field.value ? (
              <Avatar name="" photoUrl={field.value.uri} size={104} />
            ) : (
              <IconTile icon={UserRound} size={104} />
            )}
            <Button
              label={t(field.value ? 'auth.changePhoto' : 'auth.addPhoto')}
              variant="link"
              onPress={async () => field.onChange((await pickProfilePhoto()) ?? field.value)}
            />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
      <FormField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={RULES.maxNameLength}
      />
      <Controller
        control={control}
        name="gender"
        rules={{ required: t('common.required') }}
        render={({ field, fieldState }) => (
          <View className="gap-2">
            <Text variant="captionStrong">{t('auth.gender')}</Text>
            <ChoiceChips
              label={t('auth.gender')}
              value={field.value}
              onChange={field.onChange}
              choices={GENDERS.map((value) => ({ value, label: t(`common.genders.${value}`) }))}
            />
            <Text variant="caption" color="foregroundMuted">
              {t('auth.genderHint')}
            </Text>
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
    </Screen>
  );
}
