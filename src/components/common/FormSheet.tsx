import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet, type SheetProps } from './Sheet';

const UnsavedInputContext = createContext<((hasInput: boolean) => void) | null>(null);

/** Tell the enclosing `FormSheet` whether closing it would lose input. */
export function useUnsavedInput(hasInput: boolean): void {
  const setHasInput = use(UnsavedInputContext);

  useEffect(() => {
    setHasInput?.(hasInput);
    return () => setHasInput?.(false);
  }, [setHasInput, hasInput]);
}

/** A `Sheet` that asks before it closes with unsaved input. It is open while it is mounted. */
export function FormSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen' | 'isPinned'>) {
  const { t } = useTranslation();
  const [hasInput, setHasInput] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function askToDiscard() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <Sheet isOpen title={title} isPinned={hasInput} onClose={hasInput ? askToDiscard : onClose}>
        <UnsavedInputContext value={setHasInput}>{children}</UnsavedInputContext>
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
