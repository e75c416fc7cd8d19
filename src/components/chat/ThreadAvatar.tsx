import { View } from 'react-native';

import { Avatar, Icon } from '@/components/common';
import type { ThreadSummary } from '@/services/chatService';
import { tones, useTheme } from '@/theme/theme';

export function ThreadAvatar({ thread, size }: { thread: ThreadSummary; size: number }) {
  const { colors } = useTheme();
  if (thread.counterpart) {
    return <Avatar name={thread.counterpart.name} url={thread.counterpart.avatarUrl} size={size} />;
  }
  const isDispute = thread.kind === 'dispute';
  const tone = isDispute ? tones.warning : tones.primary;

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tone.container] }}>
      <Icon name={isDispute ? 'shield-half' : 'help-buoy'} size={size / 2} color={tone.content} />
    </View>
  );
}
