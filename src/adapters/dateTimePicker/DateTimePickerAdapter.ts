import type { ComponentType } from 'react';

export const MINUTE_INTERVAL = 5;

export type DateTimePickerProps = {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  /** The IANA zone whose wall clock the picker shows. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** Opens when mounted. Unmount it from both `onConfirm` and `onDismiss`. */
export type DateTimePickerAdapter = ComponentType<DateTimePickerProps>;
