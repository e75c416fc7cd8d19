import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReportDraft, ReportForm } from './ReportForm';

import { Sheet } from '@/components/common';
import type { ReportTarget } from '@/services/safetyService';
import { showToast } from '@/stores/toastStore';

type ReportSheetProps = { target: ReportTarget | null; onClose: () => void };

/** Open while `target` is set. It keeps each target's draft, so that closing loses no comment. */
export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [draftsByTargetId, setDraftsByTargetId] = useState<Record<string, ReportDraft>>({});
  if (!target) {
    return null;
  }
  const { targetType, targetId } = target;

  function saveDraft(draft: ReportDraft) {
    setDraftsByTargetId((drafts) => ({ ...drafts, [targetId]: draft }));
  }

  function confirmSending() {
    saveDraft({});
    onClose();
    showToast({ message: t('safety.report.sent') });
  }

  return (
    <Sheet isOpen title={t(`safety.report.titles.${targetType}`)} onClose={onClose}>
      <ReportForm
        target={target}
        initialDraft={draftsByTargetId[targetId]}
        onDraftChange={saveDraft}
        onSent={confirmSending}
      />
    </Sheet>
  );
}
