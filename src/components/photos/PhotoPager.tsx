import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconActionButton, Text } from '@/components/common';
import { fixedColors } from '@/theme/theme';

type PhotoPagerProps<Item> = {
  photos: Item[];
  renderPhoto: (photo: Item, index: number) => ReactElement;
  /** The distance of the page counter from the bottom edge. */
  counterOffset: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** Puts buttons for the previous and the next photo beside the counter. */
  hasArrows?: boolean;
};

/** Fills its parent with swipeable pages as wide as the window. */
export function PhotoPager<Item>(props: PhotoPagerProps<Item>) {
  const {
    photos,
    renderPhoto,
    counterOffset,
    initialIndex = 0,
    isScrollEnabled,
    hasArrows,
  } = props;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const listRef = useRef<FlatList<Item>>(null);
  const isMotionReduced = useReducedMotion();

  function renderArrow(direction: 'previous' | 'next') {
    const index = direction === 'next' ? pageIndex + 1 : pageIndex - 1;
    return (
      <IconActionButton
        icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
        label={t(`space.${direction}Photo`)}
        variant="floating"
        isDisabled={index < 0 || index >= photos.length}
        onPress={() => listRef.current?.scrollToIndex({ index, animated: !isMotionReduced })}
      />
    );
  }

  return (
    <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlatList
        ref={listRef}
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
          pointerEvents="box-none"
          className={`absolute inset-x-4 flex-row items-center ${hasArrows ? 'justify-between' : 'justify-end'}`}
          style={{ bottom: counterOffset }}>
          {hasArrows && renderArrow('previous')}
          <View
            aria-hidden
            className="rounded-full px-2.5 py-0.5"
            style={{ backgroundColor: fixedColors.dark }}>
            <Text variant="label" style={{ color: fixedColors.light }}>
              {t('space.photoCounter', { number: pageIndex + 1, total: photos.length })}
            </Text>
          </View>
          {hasArrows && renderArrow('next')}
        </View>
      )}
    </View>
  );
}
