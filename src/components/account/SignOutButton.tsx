import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { endSession } from '../../store/session';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    await signOut();
    endSession('chosen');
  }

  return (
    <>
      <Button
        label={t('account.signOut')}
        variant="mutedLink"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
