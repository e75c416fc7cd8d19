import { useAdapters } from '@/adapters/Adapters';
import { buildServerUrl } from '@/services/httpClient';
import type { Space } from '@/services/spaceService';

/** Return a function that shares the link to the public page of `space`. */
export function useSpaceSharing({ id, title, address }: Space) {
  const { externalApps } = useAdapters();
  // Messengers make only http(s) links tappable, so the page leads on to `dvorik://`.
  return () => externalApps.shareText([title, address, buildServerUrl(`/s/${id}`)].join('\n'));
}
