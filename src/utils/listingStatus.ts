import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';

export function isPublished(space: OwnedSpaceSummary | undefined): boolean {
  return space?.status === 'approved' || space?.status === 'paused';
}

/** The owner sees `pending` while staff review a revision, although the space stays `approved`. */
export function getDisplayedStatus({ status, revision }: OwnedSpaceSummary) {
  return status === 'approved' && revision?.status === 'pending' ? 'pending' : status;
}
