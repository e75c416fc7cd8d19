import { useTranslation } from 'react-i18next';

import { DocumentRow } from './DocumentRow';
import { FormError } from './FormError';

import { InlineAlert, ListGroup } from '@/components/common';
import { FileSourceTiles, PickerAlerts } from '@/components/uploads';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { Uploads } from '@/hooks/uploads/useUploads';

export function DocumentsStep({ form, uploads }: { form: SpaceForm; uploads: Uploads }) {
  const { t } = useTranslation();

  return (
    <>
      {uploads.items.length > 0 && (
        <ListGroup>
          {uploads.items.map((item) => (
            <DocumentRow key={item.file.key} item={item} />
          ))}
        </ListGroup>
      )}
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
