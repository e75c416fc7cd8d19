import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from './FormError';
import { OptionsSheet } from './OptionsSheet';
import { PhotoTile } from './PhotoTile';
import { UploadList } from './UploadList';

import { ListGroup, ListRow, Text } from '@/components/common';
import { FileSourceTiles, PickerAlerts } from '@/components/uploads';
import { AS_USER_INPUT, type SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { Uploads } from '@/hooks/uploads/useUploads';

const SUGGESTED_PHOTOS = [
  { name: 'bay', icon: 'car-outline' },
  { name: 'entrance', icon: 'enter-outline' },
  { name: 'street', icon: 'business-outline' },
] as const;

function PhotoSuggestions() {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {SUGGESTED_PHOTOS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`spaceEditor.photos.suggestions.${name}.title`)}
          subtitle={t(`spaceEditor.photos.suggestions.${name}.hint`)}
        />
      ))}
    </ListGroup>
  );
}

type PhotoOrderSheetProps = { form: SpaceForm; index: number; onClose: () => void };

function PhotoOrderSheet({ form, index, onClose }: PhotoOrderSheetProps) {
  const { t } = useTranslation();
  const lastIndex = form.getValues('photos').length - 1;
  const moves = [
    { name: 'makeCover', icon: 'star-outline', isAvailable: index > 0, targetIndex: 0 },
    { name: 'moveEarlier', icon: 'arrow-back', isAvailable: index > 1, targetIndex: index - 1 },
    {
      name: 'moveLater',
      icon: 'arrow-forward',
      isAvailable: index < lastIndex,
      targetIndex: index + 1,
    },
  ] as const;

  function movePhoto(targetIndex: number) {
    const photos = [...form.getValues('photos')];
    photos.splice(targetIndex, 0, ...photos.splice(index, 1));
    form.setValue('photos', photos, AS_USER_INPUT);
  }

  return (
    <OptionsSheet
      title={t('spaceEditor.photos.photo', { number: index + 1 })}
      onClose={onClose}
      options={moves.map(({ name, targetIndex, ...option }) => ({
        ...option,
        title: t(`spaceEditor.photos.${name}`),
        onSelect: () => movePhoto(targetIndex),
      }))}
    />
  );
}

export function PhotosStep({ form, uploads }: { form: SpaceForm; uploads: Uploads }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { items, uploadIds } = uploads;
  const canReorder = items.length > 1;

  return (
    <>
      {uploadIds.length > 0 && (
        <View className="-m-1.5 flex-row flex-wrap">
          {items.map(
            (item, index) =>
              item.status === 'uploaded' && (
                <PhotoTile
                  key={item.file.key}
                  item={item}
                  index={index}
                  onPress={canReorder ? () => setSelectedIndex(index) : undefined}
                />
              )
          )}
        </View>
      )}
      {!uploads.isFull && (
        <FileSourceTiles isDisabled={uploads.isPicking} onSelect={uploads.pickFiles} />
      )}
      <FormError form={form} name="photos" />
      <PickerAlerts uploads={uploads} />
      {items.length === 0 && <PhotoSuggestions />}
      {uploadIds.length < items.length && (
        <Text variant="label" color="onSurfaceVariant">
          {t('spaceEditor.photos.uploadedCount', { done: uploadIds.length, total: items.length })}
        </Text>
      )}
      <UploadList items={items.filter(({ status }) => status !== 'uploaded')} />
      {uploadIds.length > 1 && <Text variant="caption">{t('spaceEditor.photos.reorderHint')}</Text>}
      {selectedIndex !== null && (
        <PhotoOrderSheet form={form} index={selectedIndex} onClose={() => setSelectedIndex(null)} />
      )}
    </>
  );
}
