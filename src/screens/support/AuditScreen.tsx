import { ScrollText } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditLog } from '../../components/support/AuditLog';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.audit.title')} isScrollable={false}>
      <AuditLog
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('support.audit.emptyTitle')}
            message={t('support.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
