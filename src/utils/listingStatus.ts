import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';

export function isPublished({ status }: OwnedSpaceSummary): boolean {
  return status === 'approved' || status === 'paused';
}

/** The owner sees `pending` while staff review a revision, although the space stays `approved`. */
export function getDisplayedStatus({ status, revision }: OwnedSpaceSummary) {
  return status === 'approved' && revision?.status === 'pending' ? 'pending' : status;
}
