export const INTERVAL_STYLES = {
  free: { tone: 'success', icon: 'checkmark' },
  taken: { tone: 'warning', icon: 'car' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
} as const;
