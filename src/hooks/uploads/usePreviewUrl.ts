import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/Adapters';
import type { UploadFile } from '@/utils/uploadFile';

/** The address of a picture of `file`, or `null` when it has none. */
export function usePreviewUrl(file: UploadFile | undefined): string | null {
  const { files: adapter } = useAdapters();
  const storedKey = file?.mime.startsWith('image/') && !file.remote ? file.key : null;
  const { data: storedUri } = useQuery({
    queryKey: ['storedFiles', storedKey],
    queryFn: () => (storedKey ? adapter.getStoredUri(storedKey) : null),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return file?.remote?.thumbnailUrl ?? storedUri ?? null;
}
