import { create } from 'zustand';

import { subscribeToSignOut } from './sessionStore';

export type ToastContent = { message: string; onRetry?: () => void };

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

subscribeToSignOut(hideToast);
