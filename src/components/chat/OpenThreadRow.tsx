import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/common';
import { useOpenThread } from '@/hooks/chat/useOpenThread';

type OpenThreadRowProps = { subtitle?: string } & (
  { recipient: 'owner' | 'driver'; bookingId: string } | { recipient: 'support' }
);

/** A row of a `ListGroup` that opens the chat with the booking's other party, or with support. */
export function OpenThreadRow(props: OpenThreadRowProps) {
  const { t } = useTranslation();
  const isSupport = props.recipient === 'support';
  const { open, isPending } = useOpenThread(isSupport ? 'support' : { bookingId: props.bookingId });

  return (
    <ListRow
      icon={isSupport ? 'help-buoy-outline' : 'chatbubble-outline'}
      title={t(`chat.open.${props.recipient}`)}
      subtitle={props.subtitle}
      trailing={isPending ? <ActivityIndicator size={18} /> : undefined}
      onPress={open}
    />
  );
}
