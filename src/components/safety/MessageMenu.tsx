import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from './ReportSheet';

import { ListGroup, ListRow, Sheet } from '@/components/common';
import type { Message } from '@/services/chatService';
import type { ReportTarget } from '@/services/safetyService';
import { showToast } from '@/stores/toastStore';

type MessageMenuProps = { message: Message | null; onClose: () => void };

/** The actions on another user's message. Open while `message` is set. */
export function MessageMenu({ message, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function copyText(text: string) {
    onClose();
    await setStringAsync(text);
    showToast({ message: t('safety.copied') });
  }

  function openReport(targetId: string) {
    onClose();
    setReportTarget({ targetType: 'message', targetId });
  }

  return (
    <>
      {message && (
        <Sheet isOpen title={t('safety.menus.message')} onClose={onClose}>
          <ListGroup>
            {message.text !== '' && (
              <ListRow
                icon="copy-outline"
                title={t('safety.copy')}
                trailing={null}
                onPress={() => void copyText(message.text)}
              />
            )}
            <ListRow
              icon="flag-outline"
              title={t('safety.report.titles.message')}
              onPress={() => openReport(message.id)}
            />
          </ListGroup>
        </Sheet>
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
