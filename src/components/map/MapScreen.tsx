import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/AppServices';
import type { MapViewProps } from '../../services/MapComponents';
import { SHEET_SHADOW, SPACING } from '../../themes/theme';
import { OfflineBanner } from '../ui/Banner';
import { useBottomPadding } from '../ui/Screen';

interface MapScreenProps
  extends PropsWithChildren, Pick<MapViewProps, 'focusPoints' | 'focusKey' | 'onCenterChange'> {
  /** Markers and lines. */
  mapContent?: ReactNode;
  /** Floats at the top of the map. */
  header?: ReactNode;
  /** Fixed at the center of the uncovered map. */
  centerOverlay?: ReactNode;
  /** Floats at the right, above the sheet. */
  floatingAction?: ReactNode;
  /** Actions pinned at the bottom of the sheet, below its scrolling `children`. */
  footer?: ReactNode;
}

/** A full-bleed map under a sheet. The camera fits `focusPoints` into the part left uncovered. */
export function MapScreen({
  mapContent,
  header,
  centerOverlay,
  floatingAction,
  footer,
  children,
  ...camera
}: MapScreenProps): ReactElement {
  const { map } = useServices();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(insets.top);
  const [sheetHeight, setSheetHeight] = useState(0);
  return (
    <View className="flex-1 bg-mapLand">
      {sheetHeight > 0 && (
        <map.View {...camera} padding={{ top: headerHeight, bottom: sheetHeight }}>
          {mapContent}
        </map.View>
      )}
      <View
        pointerEvents="box-none"
        className="gap-2 px-4"
        style={{ paddingTop: insets.top + 8 }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setHeaderHeight(layout.height)
        }
      >
        {header}
        <OfflineBanner />
      </View>
      <View pointerEvents="box-none" className="min-h-20 flex-1 items-center justify-center">
        <View pointerEvents="none">{centerOverlay}</View>
        <View className="absolute bottom-4 right-4">{floatingAction}</View>
      </View>
      <View
        testID="mapSheet"
        className="shrink rounded-t-sheet bg-background pt-3"
        style={[SHEET_SHADOW, { paddingBottom: useBottomPadding() }]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setSheetHeight(layout.height)
        }
      >
        <ScrollView
          bounces={false}
          // Otherwise this view takes the first tap from a descendant modal while the keyboard is open.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: SPACING.stack,
            paddingHorizontal: SPACING.screen,
            paddingTop: 10,
          }}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <View className="gap-1.5 px-screen pt-stack">{footer}</View>}
      </View>
    </View>
  );
}
