import { Image } from 'expo-image';
import { ImageOff, RotateCw, ZoomIn, ZoomOut } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom } from '../../components/support/useZoom';
import { useImageSource } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';
import { useColors } from '../../themes/theme';

const ZOOM_STEP = 2;

export function DocumentScreen({ route }: ScreenProps<'SupportDocument'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const source = useImageSource(route.params.url);
  const { size, gesture, style, onLayout, scaleBy } = useZoom();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const title = t(`support.applications.images.${route.params.kind}`);

  if (status === 'failed') {
    return (
      <Screen title={title}>
        <EmptyState
          icon={ImageOff}
          tone="warning"
          title={t('common.loadFailed')}
          message={t('support.applications.imageFailed')}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
        />
      </Screen>
    );
  }

  const imageSize = rotationDegrees % 180 === 0 ? size : { width: size.height, height: size.width };
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <View className="flex-row px-6 pt-1">
          <IconButton
            icon={ZoomOut}
            label={t('support.applications.zoomOut')}
            showsLabel
            onPress={() => scaleBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('support.applications.zoomIn')}
            showsLabel
            onPress={() => scaleBy(ZOOM_STEP)}
          />
          <IconButton
            icon={RotateCw}
            label={t('support.applications.rotate')}
            showsLabel
            onPress={() => setRotationDegrees(rotationDegrees + 90)}
          />
        </View>
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{
            flex: 1,
            justifyContent: 'center',
            overflow: 'hidden',
            backgroundColor: colors.ink,
          }}
          onLayout={onLayout}
        >
          {status === 'loading' && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.onInk} />
          )}
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { alignItems: 'center', justifyContent: 'center' },
              style,
            ]}
          >
            <Image
              source={source}
              accessibilityLabel={title}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={{ ...imageSize, transform: [{ rotate: `${rotationDegrees}deg` }] }}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}
