import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, RefusalAlert, Text, TextField } from '@/components/common';
import { useCreateReport } from '@/hooks/safety/useCreateReport';
import type { NewReport, ReportTarget } from '@/services/safetyService';

const REASONS: NewReport['reason'][] = ['spam', 'fraud', 'offensive', 'wrongInfo', 'other'];
const MAX_COMMENT_LENGTH = 1000;

export type ReportDraft = Partial<Pick<NewReport, 'reason' | 'comment'>>;

type ReportFormProps = {
  target: ReportTarget;
  initialDraft: ReportDraft | undefined;
  onDraftChange: (draft: ReportDraft) => void;
  onSent: () => void;
};

export function ReportForm({ target, initialDraft, onDraftChange, onSent }: ReportFormProps) {
  const { t } = useTranslation();
  const creation = useCreateReport();
  const [draft, setDraft] = useState<ReportDraft>(initialDraft ?? {});
  const { reason, comment = '' } = draft;

  function updateDraft(changes: ReportDraft) {
    setDraft({ ...draft, ...changes });
    onDraftChange({ ...draft, ...changes });
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t('safety.report.message')}</Text>
      <ListGroup>
        {REASONS.map((option) => (
          <ListRow
            key={option}
            title={t(`safety.report.reasons.${option}`)}
            isChecked={option === reason}
            onPress={() => updateDraft({ reason: option })}
          />
        ))}
      </ListGroup>
      <TextField
        multiline
        label={t('safety.report.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={(text) => updateDraft({ comment: text })}
      />
      <RefusalAlert error={creation.refusal} />
      <Button
        label={t('safety.report.send')}
        offlineLabel={t('safety.connectToSend')}
        isDisabled={!reason}
        isBusy={creation.isPending}
        onPress={() =>
          reason && creation.mutate({ ...target, reason, comment }, { onSuccess: onSent })
        }
      />
    </>
  );
}
