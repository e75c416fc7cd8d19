import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import {
  addDocumentAndSubmit,
  buildPhotoFile,
  chooseFiles,
  completeListingWizard,
  fillListingDetails,
  goToNextStep,
} from './support/listing';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAccount(), '/space-editor');
});

test('a completed wizard gives a pending space that drivers cannot see', async ({ page }) => {
  const space = await completeListingWizard(page, { title: 'Quiet yard', pricePerHour: '19,99' });

  expect(space).toMatchObject({ status: 'pending', title: 'Quiet yard', pricePerHour: 1999 });
  expect([space.photos.length, space.documents.length]).toEqual([2, 1]);
  const driver = await createAccount();
  await expect(callApi('GET', `/spaces/${space.id}`, { account: driver })).rejects.toThrow('404');
});

test('a photo whose upload was interrupted survives a restart', async ({ page }) => {
  await fillListingDetails(page, { title: 'Quiet yard' });
  await page.route('**/media', (route) => route.abort());
  const photo = await buildPhotoFile('bay.jpg', { width: 3000, height: 4000 });
  await chooseFiles(page, 'From gallery', [photo]);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.unroute('**/media');

  await page.reload();
  await expect(page.getByText('Cover')).toBeVisible();
  await goToNextStep(page);
  const space = await addDocumentAndSubmit(page);

  const storedPhoto = await page.request.get(space.photos[0].url);
  const metadata = await sharp(await storedPhoto.body()).metadata();
  expect(metadata).toMatchObject({ width: 1536, height: 2048 });
});
