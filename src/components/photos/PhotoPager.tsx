import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common';
import { fixedColors } from '@/theme/theme';

type PhotoPagerProps<Item> = {
  photos: Item[];
  renderPhoto: (photo: Item, index: number) => ReactElement;
  /** The distance of the page counter from the bottom edge. */
  counterOffset: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
};

/** Fills its parent with swipeable pages as wide as the window. */
export function PhotoPager<Item>(props: PhotoPagerProps<Item>) {
  const { photos, renderPhoto, counterOffset, initialIndex = 0, isScrollEnabled } = props;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      {photos.length > 1 && (
        <View
          aria-hidden
          className="absolute right-4 rounded-full px-2.5 py-0.5"
          style={{ bottom: counterOffset, backgroundColor: fixedColors.dark }}>
          <Text variant="label" style={{ color: fixedColors.light }}>
            {t('space.photoCounter', { number: pageIndex + 1, total: photos.length })}
          </Text>
        </View>
      )}
    </View>
  );
}
