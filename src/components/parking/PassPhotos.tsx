import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Photo, Touchable } from '@/components/common';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { Pass } from '@/services/passService';

/** Helps the driver recognize the entrance and the bay. */
export function PassPhotos({ photos }: Pick<Pass, 'photos'>) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-2 px-5">
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('space.photo', { number: index + 1, total: photos.length })}
            onPress={() => setViewedIndex(index)}>
            <Photo url={photo.thumbnailUrl} width={88} height={60} />
          </Touchable>
        ))}
      </ScrollView>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}
