import { Radio, Share2 } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../api/types';
import { useShareLink } from '../../hooks/useShareLink';
import { useSessionStore } from '../../store/session';
import { Banner, OfflineBanner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ShareOptions } from './ShareOptions';

function ShareSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { isShared } = useShareLink(trip.id);
  const isPassenger = useSessionStore(({ account }) => account?.role === 'passenger');
  return (
    <BottomSheet title={t('sharing.title')} onClose={onClose}>
      <Text color="foregroundMuted">{t('sharing.description')}</Text>
      <OfflineBanner />
      {isShared && <Banner tone="primary" icon={Radio} message={t('sharing.active')} />}
      <ShareOptions trip={trip} />
      {isPassenger && (
        <Text variant="caption" color="foregroundMuted">
          {t('sharing.fallbackNote')}
        </Text>
      )}
    </BottomSheet>
  );
}

export function ShareButton({
  trip,
  showsLabel,
}: {
  trip: Trip;
  showsLabel?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('sharing.button')}
        showsLabel={showsLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
