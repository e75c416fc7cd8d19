import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} color="error" scalesWithText />
      <Text variant="label" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
