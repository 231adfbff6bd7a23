import { Share } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportEarnings } from '../../../api/earnings';
import { Button } from '../../../components/ui/Button';
import { useServices } from '../../../services/AppServices';

/** Shares the month that contains `date` as a CSV file. */
export function ExportButton({ date }: { date: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { fileSharing } = useServices();

  async function shareMonth(): Promise<void> {
    const { fileName, csv } = await exportEarnings(date, i18n.language);
    await fileSharing.shareFile({ name: fileName, mimeType: 'text/csv', text: csv });
  }

  return (
    <Button
      label={t('earnings.export')}
      icon={Share}
      variant="secondary"
      requiresConnection
      onPress={shareMonth}
    />
  );
}
