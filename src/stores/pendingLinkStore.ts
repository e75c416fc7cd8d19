import { create } from 'zustand';

/** The path of a link that was opened while signed out. */
const usePendingLinkStore = create<{ path: string | null }>(() => ({ path: null }));

export function savePendingPath(path: string): void {
  usePendingLinkStore.setState({ path });
}

export function takePendingPath(): string | null {
  const { path } = usePendingLinkStore.getState();
  usePendingLinkStore.setState({ path: null });
  return path;
}
