import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisputePhotoPicker } from './DisputePhotoPicker';

import { Button, Card, DiscardSheet, RefusalAlert, Text, TextField } from '@/components/common';
import { useOpenDispute } from '@/hooks/disputes/useDisputes';
import { useTemporaryUploads } from '@/hooks/uploads/useUploads';
import { MAX_DISPUTE_TEXT_LENGTH } from '@/utils/disputes';

/** Opens an urgent dispute. Every field is optional, and an unfinished upload is left out. */
export function CannotParkForm({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const uploads = useTemporaryUploads({ purpose: 'attachment', limit: 1 });
  const opening = useOpenDispute(bookingId);
  const sendLabel = t(`disputes.cannotPark.${uploads.isComplete ? 'send' : 'sendWithoutPhoto'}`);

  return (
    <Card className="gap-3">
      <Text color="onSurfaceVariant">{t('disputes.cannotPark.message')}</Text>
      <DisputePhotoPicker label={t('disputes.cannotPark.photo')} uploads={uploads} />
      <TextField
        returnKeyType="done"
        label={t('disputes.cannotPark.text')}
        placeholder={t('disputes.cannotPark.textPlaceholder')}
        maxLength={MAX_DISPUTE_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <RefusalAlert error={opening.refusal} />
      <Button
        label={sendLabel}
        offlineLabel={t('safety.connectToSend')}

        isBusy={opening.isPending}
        onPress={() => opening.mutate({ reason: 'cannotPark', text, photoIds: uploads.uploadIds })}
      />
      <DiscardSheet
        hasChanges={text.trim() !== '' || uploads.items.length > 0}
        texts={t('disputes.discard', { returnObjects: true })}
      />
    </Card>
  );
}
