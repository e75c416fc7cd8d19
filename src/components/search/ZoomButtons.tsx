import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, IconActionButton } from '@/components/common';
import { useTheme } from '@/theme/theme';

const REQUIRED_HEIGHT = 100;

type ZoomButtonsProps = { onZoomIn: () => void; onZoomOut: () => void };

/** Takes the height that the cards over the map leave free, and is empty when that is too little. */
export function ZoomButtons({ onZoomIn, onZoomOut }: ZoomButtonsProps) {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const [freeHeight, setFreeHeight] = useState(REQUIRED_HEIGHT);

  return (
    <View
      pointerEvents="box-none"
      onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      className="flex-1">
      {freeHeight >= REQUIRED_HEIGHT && (
        <View
          className="absolute bottom-0 right-0 rounded-full bg-surface"
          style={{ boxShadow: floatingShadow }}>
          <IconActionButton icon="add" label={t('search.zoomIn')} onPress={onZoomIn} />
          <Divider className="mx-2.5" />
          <IconActionButton icon="remove" label={t('search.zoomOut')} onPress={onZoomOut} />
        </View>
      )}
    </View>
  );
}
