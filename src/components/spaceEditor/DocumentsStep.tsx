import { useTranslation } from 'react-i18next';

import { FormError } from './FormError';
import { UploadList } from './UploadList';

import { InlineAlert } from '@/components/common';
import { FileSourceTiles, PickerAlerts } from '@/components/uploads';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { Uploads } from '@/hooks/uploads/useUploads';

export function DocumentsStep({ form, uploads }: { form: SpaceForm; uploads: Uploads }) {
  const { t } = useTranslation();

  return (
    <>
      <UploadList items={uploads.items} />
      {!uploads.isFull && (
        <FileSourceTiles
          sources={['camera', 'gallery', 'files']}
          isDisabled={uploads.isPicking}
          onSelect={uploads.pickFiles}
        />
      )}
      <FormError form={form} name="documents" />
      <PickerAlerts uploads={uploads} />
      <InlineAlert tone="neutral" icon="lock-closed" message={t('spaceEditor.documentPrivacy')} />
    </>
  );
}
