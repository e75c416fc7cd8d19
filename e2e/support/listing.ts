import { expect } from '@playwright/test';
import sharp from 'sharp';

const LEASE_PDF = [
  '%PDF-1.4',
  '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
  '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
  '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
  'trailer <</Root 1 0 R>>',
  '%%EOF',
].join('\n');

export async function buildPhotoFile(name, { width = 800, height = 600 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** The bytes differ by `name`, so that no other account has uploaded the same document. */
export function buildPdfFile(name) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(`${LEASE_PDF}\n%${name}\n`) };
}

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

export function goToNextStep(page) {
  return page.getByRole('button', { name: /^Next: / }).click();
}

/** Fill the open wizard from the address to the availability, and stop at the photos. */
export async function fillListingDetails(page, { title, pricePerHour = '150' }) {
  await page.getByRole('textbox', { name: 'Address' }).fill('кенесары 40');
  await page
    .getByRole('button', { name: /Кенесары.*, 40$/ })
    .first()
    .click();
  await goToNextStep(page);

  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'How to get in' }).fill('Gate code 4816');
  await goToNextStep(page);

  await page.getByRole('textbox', { name: 'Price per hour' }).fill(pricePerHour);
  await goToNextStep(page);

  await expect(page.getByText('168 h a week')).toBeVisible();
  await goToNextStep(page);
}

/** Add one PDF at the documents step, submit the listing and return the created space. */
export async function addDocumentAndSubmit(page) {
  await chooseFiles(page, 'Choose a file', [buildPdfFile(`Договор ${Date.now()}.pdf`)]);
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await goToNextStep(page);

  const submission = page.waitForResponse(
    (response) => response.url().endsWith('/me/spaces') && response.request().method() === 'POST'
  );
  await page.getByRole('button', { name: 'Submit for review' }).click();
  await expect(page.getByRole('heading', { name: 'Sent for review' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  return (await submission).json();
}

/** Complete the open wizard with two photos and one PDF, and return the pending space. */
export async function completeListingWizard(page, details) {
  await fillListingDetails(page, details);
  const photos = await Promise.all(['bay.jpg', 'gate.jpg'].map((name) => buildPhotoFile(name)));
  await chooseFiles(page, 'From gallery', photos);
  await expect(page.getByRole('button', { name: /^Photo \d$/ })).toHaveCount(2);
  await goToNextStep(page);
  return addDocumentAndSubmit(page);
}
