import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import { createOwnedSpace } from './support/bookings';
import {
  addDocumentAndSubmit,
  buildPhotoFile,
  chooseFiles,
  completeListingWizard,
  fillListingDetails,
  goToNextStep,
} from './support/listing';
import { moveMapTo, waitForPin } from './support/map';
import { approveListing, approveRevision, openConsole, rejectListing } from './support/staff';

async function getPinIds(account, { lat, lon }) {
  const bbox = [lon - 0.001, lat - 0.001, lon + 0.001, lat + 0.001].join();
  const { pins } = await callApi('GET', `/spaces?bbox=${bbox}`, { account });
  return pins.map(({ id }) => id);
}

test('a submitted space appears on the map only after approval', async ({ page, browser }) => {
  test.slow();
  const [owner, driver] = await Promise.all([createAccount(), createAccount()]);
  await openApp(page, owner, '/my-spaces');
  await page.getByRole('button', { name: 'Add a space' }).click();

  const space = await completeListingWizard(page, { title: 'Quiet yard', pricePerHour: '19,99' });

  await expect(page.getByText('Pending review')).toBeVisible();
  expect(space).toMatchObject({ status: 'pending', title: 'Quiet yard', pricePerHour: 1999 });
  expect([space.photos.length, space.documents.length]).toEqual([2, 1]);
  expect(await getPinIds(driver, space)).not.toContain(space.id);

  await approveListing(await openConsole(browser), space.id);

  expect(await getPinIds(driver, space)).toContain(space.id);
  await expect(page.getByText('Approved')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await moveMapTo(page, space);
  await waitForPin(page, space);
});

test('a rejected space shows the reason and can be resubmitted', async ({ page, browser }) => {
  test.slow();
  await openApp(page, await createAccount(), '/my-spaces');
  await page.getByRole('button', { name: 'Add a space' }).click();
  const space = await completeListingWizard(page, { title: 'Quiet yard' });
  await rejectListing(await openConsole(browser), space.id, 'The lease scan is blurred.');
  await expect(page.getByText('The lease scan is blurred.')).toBeVisible();

  await page.getByRole('button', { name: 'Fix' }).click();
  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByText('Pending review')).toBeVisible();
});

test('drivers see an edited price only after approval', async ({ page, browser }) => {
  const [owner, driver] = await Promise.all([createAccount(), createAccount()]);
  const space = await callApi('POST', '/dev/spaces', { body: { ownerId: owner.user.id } });
  const getDriverView = () => callApi('GET', `/spaces/${space.id}`, { account: driver });
  await openApp(page, owner, `/my-spaces/${space.id}`);
  await page.getByRole('button', { name: /^Price and address/ }).click();

  await page.getByRole('textbox', { name: 'Price per hour' }).fill('150');
  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByText('Changes sent for review')).toBeVisible();
  await expect(page.getByText(/The old terms are still live/)).toBeVisible();
  expect(await getDriverView()).toMatchObject({ pricePerHour: 100_00 });

  await approveRevision(await openConsole(browser), space.id);

  expect(await getDriverView()).toMatchObject({ pricePerHour: 150_00 });
});

test('an unsaved edit survives a restart', async ({ page }) => {
  const { owner, space } = await createOwnedSpace();
  await openApp(page, owner, `/my-spaces/${space.id}`);
  await page.getByRole('button', { name: 'Change instruction' }).click();
  await page.getByRole('textbox', { name: 'How to get in' }).fill('Gate code 9000');

  await page.goto('/my-spaces');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  const savedSpace = await callApi('GET', `/me/spaces/${space.id}`, { account: owner });
  expect(savedSpace.accessInfo).toBe('Gate code 9000');
});

test('a photo whose upload was interrupted survives a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/space-editor');
  await fillListingDetails(page, { title: 'Quiet yard' });
  await page.route('**/media', (route) => route.abort());
  const photo = await buildPhotoFile('bay.jpg', { width: 3000, height: 4000 });
  await chooseFiles(page, 'From gallery', [photo]);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.unroute('**/media');

  await page.reload();
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await goToNextStep(page);
  const space = await addDocumentAndSubmit(page);

  const storedPhoto = await page.request.get(space.photos[0].url);
  const metadata = await sharp(await storedPhoto.body()).metadata();
  expect(metadata).toMatchObject({ width: 1536, height: 2048 });
});
