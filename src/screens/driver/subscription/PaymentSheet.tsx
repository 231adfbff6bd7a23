import { setStringAsync } from 'expo-clipboard';
import { Copy } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Subscription } from '../../../api/subscriptions';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Card, RowGroup } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { DetailRow } from '../../../components/ui/Rows';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../hooks/useAsyncAction';
import { formatPesos } from '../../../utils/format';

/** The operator's payment instructions and the driver's reference. */
export function PaymentSheet({
  subscription: { priceMxn, paymentReference, paymentInstructions },
  onClose,
}: {
  subscription: Subscription;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const instructions =
    priceMxn === 0
      ? t('membership.payment.freeInstructions')
      : paymentInstructions || t('membership.payment.defaultInstructions');

  async function copyReference(): Promise<void> {
    await setStringAsync(paymentReference);
    showToast(t('membership.payment.copied'));
  }

  return (
    <BottomSheet
      title={t('membership.payment.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <RowGroup>
        <View className="flex-row items-center py-3">
          <View className="flex-1">
            <Text variant="label">{t('membership.payment.reference')}</Text>
            <Text variant="figureLarge">{paymentReference}</Text>
          </View>
          <IconButton icon={Copy} label={t('membership.payment.copy')} onPress={copyReference} />
        </View>
        <DetailRow label={t('membership.payment.amount')} value={formatPesos(priceMxn)} />
      </RowGroup>
      <Card>
        <Text selectable>{instructions}</Text>
      </Card>
      {priceMxn > 0 && (
        <Text variant="caption" color="foregroundMuted">
          {t('membership.payment.activation')}
        </Text>
      )}
    </BottomSheet>
  );
}
