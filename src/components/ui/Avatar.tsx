import { Image, type ImageSource } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAbsoluteUrl } from '../../api/client';
import { useSessionStore } from '../../store/session';
import { Text } from './Text';

/** The source of a server image, with the bearer token, or of a local file as it is. */
export function useImageSource(url: string | null | undefined): ImageSource | null {
  const token = useSessionStore((state) => state.token);
  return useMemo(() => {
    if (!url) return null;
    return url.startsWith('/images/')
      ? { uri: getAbsoluteUrl(url), headers: { Authorization: `Bearer ${token}` } }
      : { uri: url };
  }, [url, token]);
}

interface AvatarProps {
  name: string | null | undefined;
  photoUrl?: string | null;
  size?: number;
}

/** The photo, over the initial that shows until it loads. Photos are never cached on disk. */
export function Avatar({ name, photoUrl, size = 52 }: AvatarProps): ReactElement {
  const source = useImageSource(photoUrl);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-foreground"
      style={{ width: size, height: size }}
    >
      <Text
        variant="bodyStrong"
        color="background"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {Array.from(name ?? '')[0]?.toUpperCase() ?? '?'}
      </Text>
      {source && (
        <Image
          source={source}
          accessibilityLabel={name ?? ''}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
