import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { FileSource } from '@/adapters/files/FilesAdapter';
import { IconActionButton, Sheet } from '@/components/common';
import { FileSourceTiles } from '@/components/uploads';
import type { Uploads } from '@/hooks/uploads/useUploads';

export function AttachPhotoButton({ uploads }: { uploads: Uploads }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function pickPhoto(source: FileSource) {
    setIsSheetOpen(false);
    uploads.pickFiles(source);
  }

  return (
    <>
      <IconActionButton
        icon="image-outline"
        label={t('chat.attachPhoto')}
        color="onSurfaceVariant"
        isDisabled={uploads.isFull || uploads.isPicking}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('chat.attachPhoto')}
        onClose={() => setIsSheetOpen(false)}>
        <FileSourceTiles onSelect={pickPhoto} />
      </Sheet>
    </>
  );
}
