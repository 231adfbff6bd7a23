import { CarFront } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApplicationDetails, Application } from '../../../api/applications';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/Rows';
import { formatVehicle } from '../../../utils/format';
import { DOCUMENT_ICONS, SUPPORTING_DOCUMENT_KINDS, type ApplicationStep } from './steps';

interface ApplicationSummaryProps {
  details: ApplicationDetails;
  documents: Application['documents'];
  /** What to say about a document that has its photo. */
  photoLabel: string;
  onEdit(step: ApplicationStep): void;
}

export function ApplicationSummary({
  details,
  documents,
  photoLabel,
  onEdit,
}: ApplicationSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={CarFront}
        title={formatVehicle(details)}
        subtitle={details.plate.toUpperCase()}
        onPress={() => onEdit('ApplicationVehicle')}
      />
      <ListRow
        icon={DOCUMENT_ICONS.licence}
        title={t('membership.documents.licence.title')}
        subtitle={details.licenceNo.toUpperCase()}
        onPress={() => onEdit('ApplicationLicence')}
      />
      {SUPPORTING_DOCUMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={DOCUMENT_ICONS[kind]}
          title={t(`membership.documents.${kind}.title`)}
          subtitle={
            documents.some((document) => document.kind === kind)
              ? photoLabel
              : t('membership.form.photoRequired')
          }
          onPress={() => onEdit('ApplicationDocuments')}
        />
      ))}
    </RowGroup>
  );
}
