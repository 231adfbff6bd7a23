import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reinstatePerson, suspendPerson, type PersonSummary } from '../../api/support';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { getPersonName } from './labels';
import { submitAction } from './queries';
import { ReasonSheet } from './ReasonSheet';

/** Suspends an active account or a deleted one's number, or reinstates a suspended one. */
export function SuspensionButton({ person }: { person: PersonSummary }): ReactElement | null {
  const { t } = useTranslation();
  const isOwnAccount = useAccount().id === person.id;
  const [sheet, setSheet] = useState<'suspend' | 'reinstate' | null>(null);
  if (isOwnAccount) return null;

  const name = getPersonName(person);
  const action = person.status === 'suspended' ? 'reinstate' : 'suspend';
  return (
    <>
      <Button
        label={t(`support.people.${action}`)}
        variant={action === 'suspend' ? 'dangerLink' : 'link'}
        requiresConnection
        onPress={() => setSheet(action)}
      />
      {sheet === 'suspend' && (
        <ReasonSheet
          title={t('support.people.suspendPerson', { name })}
          hint={t('support.people.suspendHint')}
          submitLabel={t('support.people.suspend')}
          onSubmit={(reason) =>
            submitAction(suspendPerson(person.id, { reason }), t('support.people.suspendedToast'))
          }
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'reinstate' && (
        <ConfirmSheet
          title={t('support.people.reinstateTitle', { name })}
          message={t('support.people.reinstateMessage')}
          confirmLabel={t('support.people.reinstate')}
          isDestructive={false}
          onConfirm={() =>
            submitAction(reinstatePerson(person.id), t('support.people.reinstatedToast'))
          }
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
