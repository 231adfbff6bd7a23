import { CarFront } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { Logo } from '../../../components/ui/Logo';
import { ListRow } from '../../../components/ui/Rows';
import { Text } from '../../../components/ui/Text';
import { DOCUMENT_ICONS, SUPPORTING_DOCUMENT_KINDS } from './steps';

/** What a driver needs at hand before the first step. */
export function ApplicationIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2 rounded-card bg-brand p-5">
        <View className="self-start">
          <Logo color="onBrand" />
        </View>
        <Text variant="heading" color="onBrand">
          {t('membership.application.introTitle')}
        </Text>
        <Text color="onBrand">{t('membership.application.introMessage')}</Text>
      </View>
      <Text variant="label">{t('membership.application.checklist')}</Text>
      <RowGroup>
        <ListRow icon={CarFront} title={t('membership.application.vehicleDetails')} />
        {(['licence', ...SUPPORTING_DOCUMENT_KINDS] as const).map((kind) => (
          <ListRow
            key={kind}
            icon={DOCUMENT_ICONS[kind]}
            title={t(`membership.documents.${kind}.title`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
