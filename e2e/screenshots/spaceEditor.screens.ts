import { test } from '@playwright/test';
import sharp from 'sharp';

import { createAccount } from '../support/api';
import { openApp } from '../support/app';
import { createOwnedSpace } from '../support/bookings';
import { buildPdfFile, chooseFiles, goToNextStep } from '../support/listing';

import { captureScreen } from './support/captureScreen';
import { getButton, waitForText } from './support/controls';
import { createBusyOwner } from './support/samples';
import { failRequests, removeStubs } from './support/stubs';

async function buildSamplePhoto(name) {
  const buffer = await sharp(`dev/seed-photos/sources/${name}.svg`).jpeg().toBuffer();
  return { name: `IMG_2041_${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function addSamplePhotos(page, names) {
  await chooseFiles(page, 'From gallery', await Promise.all(names.map(buildSamplePhoto)));
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function captureTextSteps(page) {
  await goToNextStep(page);
  await waitForText(page, 'Enter the address.');
  await captureScreen(page, 'address-invalid');

  await fillField(page, 'Address', 'кенесары 40');
  const suggestion = page.getByRole('button', { name: /Кенесары.*, 40$/ }).first();
  await suggestion.waitFor();
  await captureScreen(page, 'address-suggestions');

  await suggestion.click();
  await captureScreen(page, 'address');

  await goToNextStep(page);
  await fillField(page, 'Title', 'Тихий двор за шлагбаумом рядом с центральным парком');
  await fillField(page, 'Width, m', '25');
  await fillField(page, 'How to get in', 'Код шлагбаума 4816, место 12 слева от арки.');
  await captureScreen(page, 'details', { isScrollable: true });

  await fillField(page, 'Width, m', '2,5');
  await goToNextStep(page);
  await fillField(page, 'Price per hour', '150');
  await fillField(page, 'Price per day', '99 000');
  await captureScreen(page, 'prices', { isScrollable: true });
}

async function captureAvailabilityStep(page) {
  await getButton(page, /^Weekdays/).click();
  await getButton(page, 'Tue: hours').click();
  await captureScreen(page, 'day-options');

  await getButton(page, 'Add more hours').click();
  await getButton(page, 'Fri: hours').click();
  await getButton(page, 'Open all day').click();
  await captureScreen(page, 'availability', { isScrollable: true });
}

async function captureFileSteps(page) {
  await captureScreen(page, 'photos-empty');

  await addSamplePhotos(page, ['courtyard', 'carport']);
  await getButton(page, /^Photo 2/).waitFor();
  await getButton(page, /^Photo 1/).waitFor();
  await failRequests(page, '/media');
  await addSamplePhotos(page, ['garage']);
  await waitForText(page, 'Upload failed');
  await captureScreen(page, 'photos', { isScrollable: true });

  await removeStubs(page);
  await getButton(page, /^Retry/).click();
  await getButton(page, /^Photo 3/).click();
  await captureScreen(page, 'photo-order');

  await getButton(page, 'Close').click();
  await goToNextStep(page);
  await chooseFiles(page, 'Choose a file', [buildPdfFile('Договор аренды машино-места № 12.pdf')]);
  await waitForText(page, /^Uploaded$/);
  await addSamplePhotos(page, ['garage']);
  await page
    .getByText(/^Uploaded$/)
    .nth(1)
    .waitFor();
  await captureScreen(page, 'documents', { isScrollable: true });
}

test('a new space', async ({ page, context }) => {
  await openApp(page, await createAccount(), '/space-editor');
  await captureTextSteps(page);
  await goToNextStep(page);
  await captureAvailabilityStep(page);
  await goToNextStep(page);
  await captureFileSteps(page);

  await getButton(page, 'Delete draft').click();
  await captureScreen(page, 'draft-deletion');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'My spaces' }).click();
  await waitForText(page, 'Continue the draft');
  await captureScreen(page, 'draft-card');

  await getButton(page, 'Continue the draft').click();
  await goToNextStep(page);
  await context.setOffline(true);
  await captureScreen(page, 'review-offline', { isScrollable: true });

  await context.setOffline(false);
  await getButton(page, 'Submit for review').click();
  await waitForText(page, 'Sent for review');
  await captureScreen(page, 'submitted');
});

test('an existing space', async ({ page }) => {
  const { owner, spaces } = await createBusyOwner();
  await openApp(page, owner, `/my-spaces/${spaces[1].id}`);
  await getButton(page, 'Edit space').click();
  await waitForText(page, 'What would you like to change?');
  await captureScreen(page, 'edit-sections');

  await getButton(page, /^Address/).click();
  await captureScreen(page, 'edit-locked-address');

  await getButton(page, 'Sections').click();
  await getButton(page, /^Prices/).click();
  await fillField(page, 'Price per hour', '450');
  await captureScreen(page, 'edit-prices');

  await getButton(page, 'Sections').click();
  await getButton(page, /^Availability/).click();
  await getButton(page, 'Nights').click();
  await getButton(page, 'Review and save').click();
  await waitForText(page, '2 bookings fall outside');
  await captureScreen(page, 'edit-review', { isScrollable: true });

  await getButton(page, 'Close').click();
  await captureScreen(page, 'edit-discard');

  await page.goto('/my-spaces');
  await page.getByText('You have unsaved changes.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-unsaved');
});

test('a submitted document', async ({ page }) => {
  const { owner, space } = await createOwnedSpace();
  await openApp(page, owner, `/my-spaces/${space.id}`);
  await getButton(page, 'Edit space').click();
  await getButton(page, /^Documents/).click();
  await addSamplePhotos(page, ['garage']);
  await getButton(page, 'Submit for review').click();
  await waitForText(page, 'Changes sent for review');

  await page.reload();
  await getButton(page, 'Edit space').click();
  await getButton(page, /^Documents/).click();
  await captureScreen(page, 'documents-submitted');

  await getButton(page, /^Open IMG/).click();
  await page.getByRole('dialog').getByRole('progressbar').waitFor({ state: 'detached' });
  await captureScreen(page, 'document-viewer');
});
