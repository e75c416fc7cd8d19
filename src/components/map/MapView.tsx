import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Linking, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/Adapters';
import type { MapCanvasProps } from '@/adapters/map/MapAdapter';
import { Text, Touchable } from '@/components/common';
import { useMapStyleUrl } from '@/hooks/map/useMapStyleUrl';
import { durationsMs, useTheme } from '@/theme/theme';
import { calculateViewport } from '@/utils/geography';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The themed map with the attribution that its data licences require. It fills its parent. */
export function MapView(props: Omit<MapCanvasProps, 'styleUrl' | 'cameraDurationMs'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapCanvas } = useAdapters().map;
  const styleUrl = useMapStyleUrl();
  const cameraDurationMs = useReducedMotion() ? 0 : durationsMs.camera;
  const hasLayout = useRef(false);

  // The canvas reports a viewport only after its style has loaded, one round trip later.
  function reportInitialViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!hasLayout.current && layout.width > 0) {
      hasLayout.current = true;
      props.onViewportChange?.(calculateViewport(props.camera, layout), 'camera');
    }
  }

  return (
    <View className="flex-1 bg-surfaceVariant" onLayout={reportInitialViewport}>
      <MapCanvas styleUrl={styleUrl} cameraDurationMs={cameraDurationMs} {...props} />
      <Touchable
        role="link"
        hitSlop={{ top: 30 }}
        onPress={() => Linking.openURL(COPYRIGHT_URL)}
        className="absolute bottom-0 self-center rounded-t-small px-2 py-px"
        style={{ backgroundColor: `${colors.surface}E6` }}>
        <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
          {t('search.attribution')}
        </Text>
      </Touchable>
    </View>
  );
}
