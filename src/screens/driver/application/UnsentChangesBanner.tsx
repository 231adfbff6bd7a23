import { PencilLine } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardDraftDocuments } from '../../../api/applications';
import { Banner } from '../../../components/ui/Banner';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { clearDraft } from '../../../store/application';
import { setApplication } from './useApplication';

async function discardDraft(): Promise<void> {
  await setApplication(await discardDraftDocuments());
  clearDraft();
}

export function UnsentChangesBanner(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="neutral"
        icon={PencilLine}
        message={t('membership.application.unsentChanges')}
        action={{
          label: t('membership.application.discard'),
          requiresConnection: true,
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('membership.application.discardTitle')}
          message={t('membership.application.discardMessage')}
          confirmLabel={t('membership.application.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
