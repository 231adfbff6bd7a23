import { useNavigation } from '@react-navigation/native';
import { Calculator, CreditCard, ScrollText, Timer } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCentavos, formatPesos, joinParts } from '../../utils/format';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/Rows';
import { useOperatorSettings } from './queries';

/** The ways to the operator's settings, with their current values once loaded, and to the audit log. */
export function SettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useOperatorSettings().data;
  const lacksInstructions = settings?.paymentInstructions === '' && settings.planPriceMxn > 0;
  return (
    <RowGroup>
      <ListRow
        icon={Calculator}
        title={t('support.settings.sections.tariff')}
        subtitle={
          settings &&
          [
            formatPesos(settings.tariff.baseCentavos / 100),
            `${formatCentavos(settings.tariff.perKmCentavos)}/km`,
            `${formatCentavos(settings.tariff.perMinuteCentavos)}/min`,
          ].join(' + ')
        }
        onPress={() => navigation.navigate('SupportSettings', { section: 'tariff' })}
      />
      <ListRow
        icon={CreditCard}
        tone={lacksInstructions ? 'warning' : 'primary'}
        title={t('support.settings.sections.plan')}
        subtitle={
          settings &&
          joinParts(
            t('support.settings.planSummary', { price: formatPesos(settings.planPriceMxn) }),
            lacksInstructions && t('support.settings.instructionsMissing'),
          )
        }
        onPress={() => navigation.navigate('SupportSettings', { section: 'plan' })}
      />
      <ListRow
        icon={Timer}
        title={t('support.settings.sections.travelTime')}
        subtitle={
          settings && t('support.settings.factorSummary', { factor: settings.travelTimeFactor })
        }
        onPress={() => navigation.navigate('SupportSettings', { section: 'travelTime' })}
      />
      <ListRow
        icon={ScrollText}
        title={t('support.audit.title')}
        subtitle={t('support.audit.summary')}
        onPress={() => navigation.navigate('SupportAudit')}
      />
    </RowGroup>
  );
}
