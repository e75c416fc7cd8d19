import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { UploadRow } from '@/components/uploads';
import { useDocumentImage } from '@/hooks/uploads/useDocumentImage';
import type { UploadItem } from '@/hooks/uploads/useUploads';
import { showToast } from '@/stores/toastStore';

/** The row of an ownership document. A photo or scan opens on the full screen. */
export function DocumentRow({ item }: { item: UploadItem }) {
  const { t } = useTranslation();
  const image = useDocumentImage(item.file);
  const [isOpen, setIsOpen] = useState(false);

  function showLoadError() {
    setIsOpen(false);
    showToast({ message: t('uploads.openFailed') });
  }

  return (
    <>
      <UploadRow item={item} onOpen={image ? () => setIsOpen(true) : undefined} />
      {image && isOpen && (
        <PhotoViewer
          photos={[{ ...image, isPrivate: true }]}
          onLoadError={showLoadError}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
