import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fixedColors } from '@/theme/theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

export type ViewerPhoto = {
  url: string;
  thumbnailUrl?: string;
  /** Identifies an image whose signed `url` changes between requests. */
  cacheKey?: string;
  headers?: Record<string, string>;
  /** Keeps the image out of the disk cache, which outlasts the session. */
  isPrivate?: boolean;
};

type ZoomablePhotoProps = {
  photo: ViewerPhoto;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onLoadError?: () => void;
};

export function ZoomablePhoto(props: ZoomablePhotoProps) {
  const { photo, label, isZoomed, onZoomChange, onLoadError } = props;
  const { t } = useTranslation();
  const [isBlank, setIsBlank] = useState(!photo.thumbnailUrl);
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function moveBy(changeX: number, changeY: number) {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const { x, y } = offset.get();
    offset.set({
      x: clamp(x + changeX, -width * overflowRatio, width * overflowRatio),
      y: clamp(y + changeY, -height * overflowRatio, height * overflowRatio),
    });
  }

  function handleError() {
    setIsBlank(false);
    onLoadError?.();
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
      moveBy(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => moveBy(event.changeX, event.changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      offset.set(withTiming({ x: 0, y: 0 }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector touchAction="pan-x" gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: photo.url, cacheKey: photo.cacheKey, headers: photo.headers }}
            cachePolicy={photo.isPrivate ? 'none' : 'disk'}
            placeholder={photo.thumbnailUrl}
            placeholderContentFit="contain"
            allowDownscaling={false}
            contentFit="contain"
            onLoad={() => setIsBlank(false)}
            onError={handleError}
            style={{ flex: 1 }}
          />
        </Animated.View>
        {isBlank && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={fixedColors.light}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </GestureDetector>
  );
}
