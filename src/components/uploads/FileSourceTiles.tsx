import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileSource } from '@/adapters/files/FilesAdapter';
import { Icon, type IconName, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  files: 'document-attach-outline',
};

type FileSourceTilesProps = {
  sources?: FileSource[];
  isDisabled?: boolean;
  onSelect: (source: FileSource) => void;
};

export function FileSourceTiles(props: FileSourceTilesProps) {
  const { sources = ['camera', 'gallery'], isDisabled } = props;
  const { t } = useTranslation();
  const basisClass = useIsLargeText() ? 'basis-full' : 'basis-2/5';

  return (
    <View className="flex-row flex-wrap gap-3" style={{ opacity: isDisabled ? 0.5 : 1 }}>
      {sources.map((source) => (
        <Touchable
          key={source}
          aria-label={t(`uploads.sources.${source}`)}
          disabled={isDisabled}
          onPress={() => props.onSelect(source)}
          className={`min-h-[76px] grow items-center justify-center gap-1 rounded-field border border-dashed border-primary bg-surface p-2 ${basisClass}`}>
          <Icon name={SOURCE_ICONS[source]} size={24} color="primary" />
          <Text variant="bodyBold" color="primary" className="text-center">
            {t(`uploads.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
