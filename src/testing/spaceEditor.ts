import { screen } from '@testing-library/react-native';

import { buildOwnedSpace } from './builders/ownedSpaces';
import { fakeServer } from './fakeServer';
import { advanceTime, renderRoute } from './render';

import { saveSpaceDraft, useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { buildFormValues } from '@/utils/spaceEditor/formValues';

export function buildPhoto(key, uploadId = key) {
  return { key, name: `${key}.jpg`, mime: 'image/jpeg', uploadId };
}

/** Save a draft at `step`. It is complete and valid, apart from `values`. */
export function saveDraft(step, values = {}) {
  const completeValues = buildFormValues(buildOwnedSpace());
  saveSpaceDraft({ idempotencyKey: 'draft-key', step, values: { ...completeValues, ...values } });
}

export function openDraft(step, values) {
  saveDraft(step, values);
  return renderRoute('SpaceEditor', {});
}

export function getDraftValues() {
  return useSpaceDraftStore.getState().draft.values;
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Delay the response to `POST /media` until the returned function is called. */
export function holdUploadResponse() {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  fakeServer.onPost('/media').reply(() => response);
  return () => {
    resolveResponse([201, { id: 'upload-1' }]);
    return advanceTime(0);
  };
}
