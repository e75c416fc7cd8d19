import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconActionButton } from '@/components/common';

/** The delete button and its confirmation. A deletion closes the current screen. */
export function DraftDeletion({ onDelete }: { onDelete: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteDraft() {
    navigation.goBack();
    onDelete();
  }

  return (
    <>
      <IconActionButton
        icon="trash-outline"
        label={t('spaceEditor.deleteDraft.action')}
        color="onSurfaceVariant"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('spaceEditor.deleteDraft.title')}
        message={t('spaceEditor.deleteDraft.message')}
        confirmLabel={t('spaceEditor.deleteDraft.confirm')}
        onConfirm={deleteDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
