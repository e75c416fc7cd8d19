import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

type ClockState = { serverOffsetMs: number };

/** The server's time minus the phone's. It is stored, so that a launch without a signal has it. */
export const useClockStore = create<ClockState>()(
  persist((): ClockState => ({ serverOffsetMs: 0 }), createPersistOptions('clock'))
);
