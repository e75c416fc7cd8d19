import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListGroup, ListRow } from '@/components/common';
import { useBlockUser } from '@/hooks/safety/useBlocks';
import type { Schemas } from '@/services/apiTypes';
import { showToast } from '@/stores/toastStore';

type BlockSheetProps = { user: Schemas['PublicUser']; onClose: () => void };

/** States the consequences of a block and asks to confirm. It is open while it is mounted. */
export function BlockSheet({ user, onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const block = useBlockUser();

  function confirmBlock() {
    onClose();
    showToast({ message: t('safety.block.done') });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={t('safety.block.title', { name: user.name })}
      message={t('safety.block.message')}
      confirmLabel={t('safety.block.confirm')}
      offlineLabel={t('common.connectToContinue')}
      isBusy={block.isPending}
      refusal={block.refusal}
      onConfirm={() => block.mutate(user.id, { onSuccess: confirmBlock })}
      onClose={onClose}>
      <ListGroup>
        <ListRow icon="chatbubble-outline" title={t('safety.block.consequences.chat')} />
        <ListRow icon="eye-off-outline" title={t('safety.block.consequences.spaces')} />
        <ListRow icon="ticket-outline" title={t('safety.block.consequences.bookings')} />
      </ListGroup>
    </ConfirmationSheet>
  );
}
