import { Ban } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { PrivacyRows } from '../../components/account/PrivacyRows';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason } = useAccount();
  return (
    <Screen
      variant="plain"
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['account'] })}
      footer={<SignOutButton variant="secondary" />}
    >
      <View className="items-center gap-2 pb-2 pt-6">
        <IconTile icon={Ban} tone="danger" size={88} />
        <Text variant="heading" className="pt-2 text-center">
          {t('account.suspension.title')}
        </Text>
        <Text color="foregroundMuted" className="text-center">
          {t('account.suspension.message')}
        </Text>
      </View>
      {Boolean(suspensionReason) && (
        <Card className="gap-1.5">
          <Text variant="label">{t('account.suspension.reason')}</Text>
          <Text>{suspensionReason}</Text>
        </Card>
      )}
      <PrivacyRows />
    </Screen>
  );
}
