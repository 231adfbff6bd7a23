import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Download, ExternalLink, FileText, Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportAccount, getPrivacyNoticeUrl } from '../../api/account';
import { useServices } from '../../services/AppServices';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSharing } = useServices();

  async function shareAccountData(): Promise<void> {
    await fileSharing.shareFile({
      name: t('account.exportFileName'),
      mimeType: 'application/json',
      text: JSON.stringify(await exportAccount(), null, 2),
    });
  }

  return (
    <>
      <Text variant="label">{t('account.privacy')}</Text>
      <RowGroup>
        <ListRow
          icon={FileText}
          title={t('account.privacyNotice')}
          trailing={<Icon icon={ExternalLink} size={20} />}
          requiresConnection
          onPress={() => Linking.openURL(getPrivacyNoticeUrl())}
        />
        <ListRow
          icon={Download}
          title={t('account.export')}
          subtitle={t('account.exportHint')}
          trailing={null}
          requiresConnection
          onPress={shareAccountData}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
