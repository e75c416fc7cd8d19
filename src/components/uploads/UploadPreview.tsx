import { type DimensionValue, View } from 'react-native';

import { Icon, Photo } from '@/components/common';
import { usePreviewUrl } from '@/hooks/uploads/usePreviewUrl';
import type { UploadFile } from '@/utils/uploadFile';

type UploadPreviewProps = {
  file: UploadFile;
  width: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
};

export function UploadPreview({ file, ...frame }: UploadPreviewProps) {
  const url = usePreviewUrl(file);

  if (url || (file.mime.startsWith('image/') && !file.remote)) {
    return <Photo url={url} {...frame} />;
  }
  return (
    <View className="items-center justify-center bg-primaryContainer" style={frame}>
      <Icon name="document-text" color="primary" />
    </View>
  );
}
