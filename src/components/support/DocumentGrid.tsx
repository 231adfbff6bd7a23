import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { FileText, ImageOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Person } from '../../api/support';
import { useImageSource } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export type ImageKind = 'photo' | Person['documents'][number]['kind'];

const IMAGE_KINDS: ImageKind[] = ['licence', 'ine', 'registration', 'insurance', 'photo'];

function DocumentTile({ kind, url }: { kind: ImageKind; url: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useImageSource(url);
  const title = t(`support.applications.images.${kind}`);
  return (
    <Pressable
      role="button"
      aria-label={url ? title : `${title}, ${t('support.applications.missingImage')}`}
      disabled={!url}
      onPress={() => url && navigation.navigate('SupportDocument', { kind, url })}
      className="w-[48%] overflow-hidden rounded-card border border-border bg-surface active:opacity-70"
    >
      <View className="h-28 items-center justify-center gap-1 bg-surfaceMuted">
        <Icon icon={source ? FileText : ImageOff} color="foregroundMuted" />
        {source ? (
          <Image
            source={source}
            accessibilityLabel={title}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Text variant="small" color="foregroundMuted">
            {t('support.applications.missingImage')}
          </Text>
        )}
      </View>
      <Text variant="captionStrong" className="px-3 py-2.5">
        {title}
      </Text>
    </Pressable>
  );
}

/** Thumbnails of an applicant's documents and photo. A missing one keeps its tile, so that it is noticed. */
export function DocumentGrid({ person }: { person: Person }): ReactElement {
  const images = [{ kind: 'photo', url: person.photoUrl }, ...person.documents];
  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {IMAGE_KINDS.map((kind) => (
        <DocumentTile
          key={kind}
          kind={kind}
          url={images.find((image) => image.kind === kind)?.url ?? null}
        />
      ))}
    </View>
  );
}
