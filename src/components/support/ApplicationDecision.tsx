import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { decideApplication, type Person } from '../../api/support';
import type { RequestBody } from '../../api/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { getPersonName } from './labels';
import { submitAction } from './queries';
import { ReasonSheet } from './ReasonSheet';

interface ApplicationDecisionProps {
  person: Person;
  currentRevision: string;
  onDecided(): void;
}

/** Decides the revision that the agent opened. A newer one needs their acknowledgement first. */
export function ApplicationDecision({
  person,
  currentRevision,
  onDecided,
}: ApplicationDecisionProps): ReactElement {
  const { t } = useTranslation();
  const [revision, setRevision] = useState(currentRevision);
  const [sheet, setSheet] = useState<'approve' | 'reject' | null>(null);
  const hasChanged = revision !== currentRevision;

  async function submitDecision(decision: RequestBody<'decideApplication'>): Promise<void> {
    await submitAction(
      decideApplication(person.id, decision),
      t(`support.applications.${decision.status}Toast`),
    );
    onDecided();
  }

  return (
    <>
      {hasChanged && (
        <Banner
          message={t('support.applications.changed')}
          action={{
            label: t('support.applications.reviewedAgain'),
            onPress: () => setRevision(currentRevision),
          }}
        />
      )}
      <View className="flex-row gap-2.5">
        {(['reject', 'approve'] as const).map((action) => (
          <Button
            key={action}
            label={t(`support.applications.${action}`)}
            variant={action === 'approve' ? 'primary' : 'secondary'}
            className="flex-1"
            disabled={hasChanged}
            requiresConnection
            onPress={() => setSheet(action)}
          />
        ))}
      </View>
      {sheet === 'approve' && (
        <ConfirmSheet
          title={t('support.applications.approveTitle', { name: getPersonName(person) })}
          message={t('support.applications.approveMessage')}
          confirmLabel={t('support.applications.approve')}
          isDestructive={false}
          onConfirm={() => submitDecision({ status: 'approved', revision })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'reject' && (
        <ReasonSheet
          title={t('support.applications.rejectTitle')}
          hint={t('support.applications.rejectHint')}
          onSubmit={(reason) => submitDecision({ status: 'rejected', revision, reason })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
