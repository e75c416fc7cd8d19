import { View } from 'react-native';

import { ListGroup, Text } from '@/components/common';
import { FileSourceTiles, PickerAlerts, UploadRow } from '@/components/uploads';
import type { Uploads } from '@/hooks/uploads/useUploads';

export function DisputePhotoPicker({ label, uploads }: { label: string; uploads: Uploads }) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {uploads.items.length > 0 && (
        <ListGroup>
          {uploads.items.map((item) => (
            <UploadRow key={item.file.key} item={item} />
          ))}
        </ListGroup>
      )}
      <PickerAlerts uploads={uploads} />
      {!uploads.isFull && (
        <FileSourceTiles isDisabled={uploads.isPicking} onSelect={uploads.pickFiles} />
      )}
    </View>
  );
}
