import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useEndSession } from './useEndSession';

/** The server refuses the sign-out during a trip, and then the session stays. */
export function SignOutButton({
  variant = 'mutedLink',
}: {
  variant?: 'mutedLink' | 'secondary';
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = useEndSession();

  async function confirmSignOut(): Promise<void> {
    await signOut();
    endSession();
  }

  return (
    <>
      <Button
        label={t('account.signOut')}
        variant={variant}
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
