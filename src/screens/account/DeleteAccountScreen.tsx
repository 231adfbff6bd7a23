import {
  Archive,
  Ban,
  CreditCard,
  Images,
  Smartphone,
  UserRoundX,
  type LucideIcon,
} from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteAccount } from '../../api/account';
import { useEndSession } from '../../components/account/useEndSession';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconTile } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { showToast } from '../../hooks/useAsyncAction';

function ConsequenceRow({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tone="neutral" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, status } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = useEndSession();

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    endSession();
    showToast(t('account.deletion.done'));
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text color="foregroundMuted">{t('account.deletion.intro')}</Text>
      <RowGroup>
        <ConsequenceRow icon={UserRoundX} text={t('account.deletion.erased')} />
        {role === 'driver' && (
          <ConsequenceRow icon={CreditCard} text={t('account.deletion.subscription')} />
        )}
        <ConsequenceRow icon={Archive} text={t('account.deletion.trips')} />
        <ConsequenceRow icon={Images} text={t('account.deletion.images')} />
        {status === 'suspended' ? (
          <ConsequenceRow icon={Ban} text={t('account.deletion.suspension')} />
        ) : (
          <ConsequenceRow icon={Smartphone} text={t('account.deletion.phone')} />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
