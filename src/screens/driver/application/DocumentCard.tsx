import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { Camera, CircleCheck, Images } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ApiError } from '../../../api/ApiError';
import { uploadDraftDocument, type DocumentKind } from '../../../api/applications';
import type { LocalImage } from '../../../api/upload';
import { useImageSource } from '../../../components/ui/Avatar';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { FieldError } from '../../../components/ui/TextField';
import {
  pickDocumentPhoto,
  requestCameraAccess,
  type ImageOrigin,
} from '../../../services/imagePicker';
import { useColors } from '../../../themes/theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { DOCUMENT_ICONS } from './steps';
import { setApplication } from './useApplication';

const ORIGINS = [
  { origin: 'camera', icon: Camera },
  { origin: 'library', icon: Images },
] as const;

interface DocumentCardProps {
  kind: DocumentKind;
  url: string | undefined;
  /** True once the driver has tried to continue, which makes a missing photo an error. */
  isValidated: boolean;
}

/** One document's photo. It uploads when it is picked, so it outlasts a restart. */
export function DocumentCard({ kind, url, isValidated }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const source = useImageSource(url);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const upload = useMutation({
    mutationFn: (image: LocalImage) => uploadDraftDocument(kind, image),
    onSuccess: setApplication,
    networkMode: 'always',
  });
  const title = t(`membership.documents.${kind}.title`);
  const isRetryable = upload.error instanceof ApiError && upload.error.isTransient;

  async function addPhoto(origin: ImageOrigin): Promise<void> {
    const isDenied = origin === 'camera' && !(await requestCameraAccess());
    setIsCameraDenied(isDenied);
    const image = isDenied ? null : await pickDocumentPhoto(origin);
    if (image) upload.mutate(image);
  }

  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={DOCUMENT_ICONS[kind]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="foregroundMuted">
            {t(
              upload.isPending ? 'membership.form.uploading' : `membership.documents.${kind}.hint`,
            )}
          </Text>
        </View>
        {upload.isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          url && <Icon icon={CircleCheck} color="primary" />
        )}
      </View>
      {source && (
        <View className="h-44 overflow-hidden rounded-input bg-surfaceMuted">
          <Image
            source={source}
            accessible
            accessibilityLabel={t('membership.form.photoOf', { title })}
            cachePolicy="memory"
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {ORIGINS.map(({ origin, icon }) => (
          <Chip
            key={origin}
            icon={icon}
            label={t(`membership.form.origins.${origin}`)}
            disabled={upload.isPending}
            requiresConnection
            onPress={() => addPhoto(origin)}
          />
        ))}
      </View>
      {isCameraDenied && (
        <Banner
          message={t('membership.form.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {upload.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(upload.error)}
          action={
            isRetryable
              ? { label: t('common.retry'), onPress: () => upload.mutate(upload.variables) }
              : undefined
          }
        />
      )}
      {isValidated && !url && upload.isIdle && (
        <FieldError message={t('membership.form.photoRequired')} />
      )}
    </Card>
  );
}
