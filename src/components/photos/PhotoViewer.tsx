import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { PhotoPager } from './PhotoPager';
import { type ViewerPhoto, ZoomablePhoto } from './ZoomablePhoto';

import { IconActionButton } from '@/components/common';
import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { fixedColors } from '@/theme/theme';

type PhotoViewerProps = {
  photos: ViewerPhoto[];
  initialIndex?: number;
  onLoadError?: () => void;
  onClose: () => void;
};

/** Shows `photos` on the full screen, with swiping and zoom. It is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onLoadError, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const [isZoomed, setIsZoomed] = useState(false);
  // The modal covers the offline banner, under which useSafeAreaInsets() reports no top inset.
  const topInset = initialWindowMetrics?.insets.top ?? 0;

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={{ flex: 1, backgroundColor: fixedColors.dark }}>
        <StatusBar style="light" />
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          hasArrows={!isZoomed}
          counterOffset={bottomPadding}
          renderPhoto={(photo, index) => (
            <ZoomablePhoto
              photo={photo}
              label={t('space.photo', { number: index + 1, total: photos.length })}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
              onLoadError={onLoadError}
            />
          )}
        />
        <View className="absolute left-4" style={{ top: topInset + 8 }}>
          <IconActionButton
            icon="close"
            label={t('common.close')}
            variant="floating"
            onPress={onClose}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
