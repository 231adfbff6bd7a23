import { setStringAsync } from 'expo-clipboard';
import { Copy, Link2Off, Share2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type { Trip } from '../../api/types';
import { showToast } from '../../hooks/useAsyncAction';
import { useShareLink } from '../../hooks/useShareLink';
import { formatVehicle } from '../../utils/format';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/Rows';

/** Inline rows, for use inside a sheet. A link that exists can be sent offline, by SMS. */
export function ShareOptions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { isShared, ensureUrl, revokeLink } = useShareLink(trip.id);

  async function copyUrl(url: string): Promise<void> {
    await setStringAsync(url);
    showToast(t('sharing.copied'));
  }

  async function openShareSheet(): Promise<void> {
    const url = await ensureUrl();
    const { vehicle } = trip;
    // Android discards `url`, so the link goes in the message.
    const message = vehicle
      ? t('sharing.messageWithVehicle', {
          url,
          vehicle: formatVehicle(vehicle),
          plate: vehicle.plate,
        })
      : t('sharing.message', { url });
    await Share.share({ message }).catch(() => copyUrl(url));
  }

  async function stopSharing(): Promise<void> {
    await revokeLink();
    showToast(t('sharing.stopped'));
  }

  return (
    <RowGroup>
      <ListRow
        icon={Share2}
        title={t('sharing.share')}
        subtitle={t('sharing.shareHint')}
        requiresConnection={!isShared}
        onPress={openShareSheet}
      />
      <ListRow
        icon={Copy}
        title={t('sharing.copy')}
        trailing={null}
        requiresConnection={!isShared}
        onPress={async () => copyUrl(await ensureUrl())}
      />
      {isShared && (
        <ListRow
          icon={Link2Off}
          tone="danger"
          title={t('sharing.stop')}
          subtitle={t('sharing.stopHint')}
          trailing={null}
          requiresConnection
          onPress={stopSharing}
        />
      )}
    </RowGroup>
  );
}
