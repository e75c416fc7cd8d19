import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { UploadPreview } from '@/components/uploads';
import type { UploadItem } from '@/hooks/uploads/useUploads';

type PhotoTileProps = { item: UploadItem; index: number; onPress?: () => void };

export function PhotoTile({ item, index, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const name = t('spaceEditor.photos.photo', { number: index + 1 });

  return (
    <View className="w-1/2 p-1.5">
      <Touchable
        aria-label={name}
        accessibilityHint={onPress && t('spaceEditor.photos.reorderHint')}
        disabled={!onPress}
        onPress={onPress}>
        <UploadPreview file={item.file} width="100%" height={122} />
        {index === 0 && (
          <View className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full bg-surface px-2 py-[3px]">
            <Icon name="star" size={14} color="primary" />
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {t('spaceEditor.photos.cover')}
            </Text>
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('uploads.remove', { name })}
        onPress={item.remove}
        className="absolute right-1.5 top-1.5 h-11 w-11 items-center justify-center">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-inverseSurface">
          <Icon name="close" size={18} color="inverseOnSurface" />
        </View>
      </Touchable>
    </View>
  );
}
