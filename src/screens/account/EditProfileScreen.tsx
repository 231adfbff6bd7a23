import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setProfilePhoto, updateAccount } from '../../api/account';
import { queryClient } from '../../api/queryClient';
import { ProfileFields, type ProfileValues } from '../../components/account/ProfileFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { useAccount } from '../../hooks/useAccount';
import { showToast } from '../../hooks/useAsyncAction';
import { setAccount } from '../../store/session';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const reopensReview = account.driver?.applicationStatus === 'approved';
  const [isConfirmingReview, setIsConfirmingReview] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, getValues, formState } = useForm<ProfileValues>({
    defaultValues: { name: account.name ?? '', gender: account.gender ?? undefined, photo: null },
  });

  // A first trip request locks the gender without sending the account again.
  useEffect(() => void queryClient.invalidateQueries({ queryKey: ['account'] }), []);

  async function saveProfile(): Promise<void> {
    const { name, gender, photo } = getValues();
    if (photo) await setProfilePhoto(photo);
    setAccount(await updateAccount(account.genderLocked ? { name } : { name, gender }));
    showToast(t('account.profileSaved'));
    setIsSaved(true);
  }

  return (
    <Screen
      title={t('account.editProfile')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!formState.isDirty}
          requiresConnection
          onPress={handleSubmit(reopensReview ? () => setIsConfirmingReview(true) : saveProfile)}
        />
      }
    >
      {reopensReview && <Banner message={t('account.review.warning')} />}
      <ProfileFields control={control} account={account} />
      {isConfirmingReview && (
        <ConfirmSheet
          title={t('account.review.title')}
          message={t('account.review.message')}
          confirmLabel={t('account.review.confirm')}
          isDestructive={false}
          onConfirm={saveProfile}
          onClose={() => setIsConfirmingReview(false)}
        />
      )}
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={isSaved}
        title={t('account.discard.title')}
        message={t('account.discard.message')}
        confirmLabel={t('account.discard.confirm')}
        dismissLabel={t('account.discard.dismiss')}
      />
    </Screen>
  );
}
