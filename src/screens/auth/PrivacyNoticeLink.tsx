import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { getPrivacyNoticeUrl } from '../../api/account';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** The whole sentence is the link, so that it is large enough for a thumb. */
export function PrivacyNoticeLink(): ReactElement {
  const { t } = useTranslation();
  const openNotice = useAsyncAction(() => Linking.openURL(getPrivacyNoticeUrl()));
  return (
    <Pressable
      role="link"
      className="-mt-2 min-h-11 justify-center active:opacity-60"
      onPress={() => openNotice.run()}
    >
      <Text variant="caption" color="foregroundMuted" className="text-center">
        {t('auth.consent')}{' '}
        <Text variant="captionStrong" color="primary">
          {t('auth.privacyNotice')}
        </Text>
        .
      </Text>
    </Pressable>
  );
}
