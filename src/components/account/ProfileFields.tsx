import { Camera, Lock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import type { Account, Gender } from '../../api/types';
import type { LocalImage } from '../../api/upload';
import { pickProfilePhoto } from '../../services/imagePicker';
import { GENDERS } from '../../utils/genders';
import { Avatar } from '../ui/Avatar';
import { usePressAction } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ChoiceChips } from '../ui/Choices';
import { FormField } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

const PHOTO_SIZE = 104;

export interface ProfileValues {
  name: string;
  gender: Gender;
  /** A newly picked photo. */
  photo: LocalImage | null;
}

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  account: Account;
  /** The role being chosen, during profile setup. */
  newRole?: Account['role'];
}

function PhotoField({ control, account, newRole }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'photo',
    rules: { required: newRole === 'driver' && !account.photoUrl && t('auth.photoRequired') },
  });
  const photoUrl = value?.uri ?? account.photoUrl;
  const label = t(photoUrl ? 'auth.changePhoto' : 'auth.addPhoto');
  const { pressableProps } = usePressAction({
    label,
    async onPress() {
      const photo = await pickProfilePhoto();
      if (photo) onChange(photo);
    },
  });
  return (
    <View className="items-center gap-1.5 pt-2">
      <Pressable {...pressableProps} className="items-center gap-2.5 active:opacity-60">
        {photoUrl ? (
          <Avatar name={account.name} photoUrl={photoUrl} size={PHOTO_SIZE} />
        ) : (
          <View
            className="items-center justify-center rounded-full bg-primaryMuted"
            style={{ width: PHOTO_SIZE, height: PHOTO_SIZE }}
          >
            <Icon icon={Camera} size={40} color="primary" />
          </View>
        )}
        <Text variant="bodyStrong" color="primary">
          {label}
        </Text>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** The photo, name and gender, for profile setup and editing. */
export function ProfileFields(props: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, account, newRole } = props;
  const isPassenger = (newRole ?? account.role) === 'passenger';
  return (
    <>
      <PhotoField {...props} />
      <FormField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={RULES.maxNameLength}
      />
      <View className="gap-2">
        <Text variant="captionStrong">{t('auth.gender')}</Text>
        {account.genderLocked && account.gender ? (
          <RowGroup>
            <ListRow
              icon={Lock}
              tone="neutral"
              title={t(`common.genders.${account.gender}`)}
              subtitle={t('account.genderLockedHint')}
            />
          </RowGroup>
        ) : (
          <Controller
            control={control}
            name="gender"
            rules={{ required: t('auth.genderRequired') }}
            render={({ field, fieldState }) => (
              <>
                <ChoiceChips
                  label={t('auth.gender')}
                  value={field.value}
                  onChange={field.onChange}
                  choices={GENDERS.map((value) => ({ value, label: t(`common.genders.${value}`) }))}
                />
                <FieldError message={fieldState.error?.message} />
                <Text variant="caption" color="foregroundMuted">
                  {t('auth.genderHint')} {isPassenger && t('account.genderLockedHint')}
                </Text>
              </>
            )}
          />
        )}
      </View>
    </>
  );
}
