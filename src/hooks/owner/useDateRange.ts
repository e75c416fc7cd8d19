import { useState } from 'react';

/** A range of dates picked with two presses, in either order. A third press starts a new range. */
export function useDateRange(initialDate: string) {
  const [range, setRange] = useState({ firstDate: initialDate, lastDate: initialDate });
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string) {
    const otherDate = anchorDate ?? date;
    setRange(
      date < otherDate
        ? { firstDate: date, lastDate: otherDate }
        : { firstDate: otherDate, lastDate: date }
    );
    setAnchorDate(anchorDate ? null : date);
  }

  return { range, selectDate };
}
