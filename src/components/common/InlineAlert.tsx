import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { type Tone, tones, useTheme } from '@/theme/theme';
import { getErrorMessage } from '@/utils/apiError';

type InlineAlertProps = { message: string; tone: Tone; icon?: IconName; action?: ReactNode };

export function InlineAlert({ message, tone, icon, action }: InlineAlertProps) {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  const isError = tone === 'error';

  return (
    <View
      className="flex-row items-center gap-2 rounded-field px-3 py-2.5"
      style={{ backgroundColor: colors[container] }}>
      <View className="flex-1 flex-row gap-2">
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
          size={18}
          color={content}
        />
        <Text
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={content}
          className="flex-1">
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

/** Shows the translated `error` of a refused write, or nothing. */
export function RefusalAlert({ error }: { error: Error | null | undefined }) {
  return error ? <InlineAlert tone="error" message={getErrorMessage(error)} /> : null;
}
