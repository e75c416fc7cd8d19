import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RefusalAlert } from './InlineAlert';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type ConfirmationSheetProps = SheetProps & {
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Replaces `confirmLabel` while offline, for an action that needs the server. */
  offlineLabel?: string;
  onConfirm: () => void;
  isBusy?: boolean;
  refusal?: Error | null;
};

/** Asks before a destructive action. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <Text color="onSurfaceVariant">{props.message}</Text>
      {props.children}
      <RefusalAlert error={props.refusal} />
      <Button
        label={props.confirmLabel}
        offlineLabel={props.offlineLabel}
        variant="danger"
        isBusy={props.isBusy}
        onPress={props.onConfirm}
        className="mt-2"
      />
      <Button
        label={props.cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={props.onClose}
      />
    </Sheet>
  );
}
