import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { type Tone, tones, useTheme } from '@/theme/theme';
import { getErrorMessage } from '@/utils/apiError';

type InlineAlertProps = {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: ReactNode;
  /** For a message with something to copy, such as an address. */
  isSelectable?: boolean;
};

export function InlineAlert({ message, tone, icon, action, isSelectable }: InlineAlertProps) {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  const isError = tone === 'error';
  const isLargeText = useIsLargeText();
  useAnnouncement(isError ? message : null);

  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1 rounded-field px-3 py-2.5"
      style={{ backgroundColor: colors[container] }}>
      {/* The action moves to a line of its own when it would leave the message less than this. */}
      <View className={`shrink grow flex-row gap-2 ${isLargeText ? 'basis-full' : 'basis-40'}`}>
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
          size={18}
          color={content}
          scalesWithText
        />
        <Text
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={content}
          selectable={isSelectable}
          className="min-w-0 flex-1">
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

type RetryAlertProps = { message: string; tone?: Tone; onRetry: () => void };

/** Says that one part of a screen failed to load, and offers to load it again. */
export function RetryAlert({ message, tone = 'error', onRetry }: RetryAlertProps) {
  const { t } = useTranslation();
  const retryButton = (
    <Button label={t('common.retry')} variant="text" size="small" onPress={onRetry} />
  );
  return <InlineAlert tone={tone} message={message} action={retryButton} />;
}

/** Shows the translated `error` of a refused write, or nothing. */
export function RefusalAlert({ error }: { error: Error | null | undefined }) {
  return error ? <InlineAlert tone="error" message={getErrorMessage(error)} /> : null;
}
