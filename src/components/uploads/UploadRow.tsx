import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadPreview } from './UploadPreview';

import { Button, FieldError, Icon, IconActionButton, Text, Touchable } from '@/components/common';
import type { UploadItem } from '@/hooks/uploads/useUploads';
import { radii } from '@/theme/theme';
import { getErrorMessage, hasErrorCode, isTransientError } from '@/utils/apiError';

const STATUS_ICONS = {
  waiting: { name: 'cloud-offline-outline', color: 'onSurfaceVariant' },
  uploaded: { name: 'checkmark-circle', color: 'success' },
} as const;

function UploadStatus({ item }: { item: UploadItem }) {
  const { t } = useTranslation();
  const { status, error } = item;

  if (status === 'failed') {
    const message = isTransientError(error) ? t('uploads.failed') : getErrorMessage(error);
    return <FieldError message={message} />;
  }
  if (status === 'uploading') {
    const percent = Math.round(item.progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('uploads.uploading', { name: item.file.name })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="flex-row items-center gap-2">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-surfaceVariant">
          <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
        <Text variant="caption">{percent}%</Text>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon size={16} {...STATUS_ICONS[status]} />
      <Text variant="caption" color={STATUS_ICONS[status].color} className="flex-1">
        {t(`uploads.${status}`)}
      </Text>
    </View>
  );
}

type UploadRowProps = { item: UploadItem; onOpen?: () => void };

function UploadThumbnail({ item: { file }, onOpen }: UploadRowProps) {
  const { t } = useTranslation();
  const preview = <UploadPreview file={file} width={48} height={48} borderRadius={radii.small} />;

  if (!onOpen) {
    return preview;
  }
  return (
    <Touchable aria-label={t('uploads.open', { name: file.name })} onPress={onOpen}>
      {preview}
      <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-surface bg-primary p-0.5">
        <Icon name="search" size={14} color="onPrimary" />
      </View>
    </Touchable>
  );
}

/** One file with its progress, or with the cause of its failure. Use it inside `ListGroup`. */
export function UploadRow({ item, onOpen }: UploadRowProps) {
  const { t } = useTranslation();
  const { file, status, error } = item;
  const canRetry =
    status === 'failed' && (isTransientError(error) || hasErrorCode(error, 'rate_limited'));

  return (
    <View className="flex-row items-center py-2.5 pl-3 pr-1">
      <UploadThumbnail item={item} onOpen={onOpen} />
      <View className="ml-3 flex-1 flex-row flex-wrap items-center gap-1">
        <View className="grow basis-32 gap-1">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <UploadStatus item={item} />
        </View>
        {canRetry && (
          <Button
            label={t('common.retry')}
            accessibilityLabel={t('uploads.retry', { name: file.name })}
            variant="tonal"
            size="small"
            onPress={item.retry}
          />
        )}
      </View>
      <IconActionButton
        icon="close"
        label={t('uploads.remove', { name: file.name })}
        color="onSurfaceVariant"
        onPress={item.remove}
      />
    </View>
  );
}
