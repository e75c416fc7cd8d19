import moment from 'moment-timezone';

import { callApi, createAccount } from './api';
import { openApp } from './app';

const SPACE_TIME_ZONE = 'Asia/Almaty';

/** Return `hour` o'clock at the space, three days from now. Hours above 23 are on later days. */
export function buildLocalTime(hour) {
  return moment.tz(SPACE_TIME_ZONE).startOf('day').add(3, 'days').add(hour, 'hours');
}

export async function createDriver() {
  const driver = await createAccount();
  await callApi('POST', '/me/vehicles', { account: driver, body: { plate: 'A482KM797' } });
  return driver;
}

export async function openBookingForm(page, driver, space) {
  await openApp(page, driver, `/spaces/${space.id}`);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
}

export async function choosePeriod(page, startHour, endHour) {
  for (const [field, hour] of [
    ['Start', startHour],
    ['End', endHour],
  ]) {
    const time = buildLocalTime(hour);
    await page.getByRole('button', { name: `${field},` }).click();
    const picker = page.getByRole('dialog', { name: field });
    await picker.getByLabel('date', { exact: true }).fill(time.format('YYYY-MM-DD'));
    await picker.getByLabel('time', { exact: true }).fill(time.format('HH:mm'));
    await picker.getByRole('button', { name: 'Done' }).click();
  }
}
