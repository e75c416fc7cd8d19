import { buildServerUrl } from '@/services/httpClient';
import { useTheme } from '@/theme/theme';

export function useMapStyleUrl(): string {
  return buildServerUrl(`/map/styles/${useTheme().scheme}.json`);
}
