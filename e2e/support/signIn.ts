import { randomInt } from 'node:crypto';

export function generatePhone() {
  return `+7926${randomInt(1_000_000, 10_000_000)}`;
}

export async function requestCode(page, phone) {
  await page.getByLabel('Phone number', { exact: true }).fill(phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  await page.getByRole('heading', { name: 'Enter the code' }).waitFor();
}

export function getCodeInput(page) {
  return page.getByLabel('6-digit code');
}
