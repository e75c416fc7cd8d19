import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '@/components/common';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { usePhotoHeight } from '@/hooks/space/usePhotoHeight';
import type { Space } from '@/services/spaceService';

// Clears the details, which overlap the photo's bottom edge.
const COUNTER_OFFSET = 36;

export function SpacePhotos({ photos }: Pick<Space, 'photos'>) {
  const { t } = useTranslation();
  const height = usePhotoHeight();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View className="bg-surfaceVariant" style={{ height }}>
      <PhotoPager
        photos={photos}
        counterOffset={COUNTER_OFFSET}
        renderPhoto={(photo, index) => (
          <Pressable
            role="button"
            aria-label={t('space.photo', { number: index + 1, total: photos.length })}
            onPress={() => setViewedIndex(index)}>
            <Photo
              url={photo.url}
              placeholderUrl={photo.thumbnailUrl}
              width="100%"
              height={height}
              borderRadius={0}
            />
          </Pressable>
        )}
      />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
