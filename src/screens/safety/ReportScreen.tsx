import {
  Banknote,
  CarFront,
  CircleCheck,
  Ellipsis,
  Route,
  ShieldAlert,
  UserRound,
} from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import { submitReport, type OwnReport } from '../../api/reports';
import { callEmergencyNumber } from '../../components/safety/callEmergencyNumber';
import { cacheReport } from '../../components/safety/useTripReports';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/Choices';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { FieldError, TextField } from '../../components/ui/TextField';
import type { ScreenProps } from '../../navigation/types';
import { discardReportDraft, editReportDraft, useReportDraftStore } from '../../store/reportDrafts';
import { getErrorMessage } from '../../utils/errorMessage';

const CATEGORIES = [
  { value: 'safety', icon: ShieldAlert },
  { value: 'route', icon: Route },
  { value: 'fare', icon: Banknote },
  { value: 'conduct', icon: UserRound },
  { value: 'vehicle', icon: CarFront },
  { value: 'other', icon: Ellipsis },
] as const;

interface ReportFormProps {
  tripId: string;
  onSent(report: OwnReport): void;
}

function ReportForm({ tripId, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const draft = useReportDraftStore((state) => state.draftsByTripId[tripId]);
  const [showsMissingFields, setShowsMissingFields] = useState(false);
  const [sendError, setSendError] = useState<string | null>(null);
  const category = draft?.category;
  const text = draft?.text?.trim();

  async function sendReport(): Promise<void> {
    setShowsMissingFields(true);
    setSendError(null);
    if (!draft || !category || !text) return;
    try {
      const report = await submitReport(tripId, { requestKey: draft.requestKey, category, text });
      cacheReport(report);
      onSent(report);
      discardReportDraft(tripId);
    } catch (error) {
      setSendError(t('safety.report.sendFailed', { cause: getErrorMessage(error) }));
    }
  }

  return (
    <Screen
      title={t('safety.report.title')}
      footer={
        <>
          {sendError !== null && <Banner tone="danger" message={sendError} />}
          <Button label={t('safety.report.submit')} requiresConnection onPress={sendReport} />
        </>
      }
    >
      <View className="gap-2">
        <Text variant="captionStrong">{t('safety.report.category')}</Text>
        <ChoiceChips
          label={t('safety.report.category')}
          choices={CATEGORIES.map((choice) => ({
            ...choice,
            label: t(`safety.report.categories.${choice.value}`),
          }))}
          value={category}
          onChange={(value) => editReportDraft(tripId, { category: value })}
        />
        <FieldError
          message={showsMissingFields && !category ? t('safety.report.categoryRequired') : null}
        />
      </View>
      <TextField
        label={t('safety.report.text')}
        placeholder={t('safety.report.textHint')}
        multiline
        maxLength={RULES.maxReportLength}
        value={draft?.text ?? ''}
        onChangeText={(value) => editReportDraft(tripId, { text: value })}
        error={showsMissingFields && !text ? t('safety.report.textRequired') : null}
      />
      {category === 'safety' && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          message={t('safety.report.inDanger')}
          action={{ label: t('safety.sheet.call'), onPress: callEmergencyNumber }}
        />
      )}
      <Text variant="caption" color="foregroundMuted">
        {t('safety.report.confidential')}
      </Text>
    </Screen>
  );
}

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const [sentReport, setSentReport] = useState<OwnReport | null>(null);
  if (!sentReport) return <ReportForm tripId={route.params.tripId} onSent={setSentReport} />;
  return (
    <Screen
      variant="plain"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={CircleCheck}
        title={t('safety.report.sent')}
        message={t(
          sentReport.category === 'safety' ? 'safety.report.sentSafety' : 'safety.report.sentHint',
        )}
      />
    </Screen>
  );
}
