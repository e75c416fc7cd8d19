import type { Page, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Earnings = Schemas['Earnings'];
export type MonthReport = Schemas['MonthReport'];
type Payout = Schemas['Payout'];
type BankDetails = Schemas['BankDetailsRequest'];

export async function fetchEarnings(signal: AbortSignal): Promise<Earnings> {
  const response = await httpClient.get<Earnings>('/owner/earnings', { signal });
  return response.data;
}

export async function fetchMonthReport(month: string, signal: AbortSignal): Promise<MonthReport> {
  const response = await httpClient.get<MonthReport>('/owner/earnings/month', {
    params: { month },
    signal,
  });
  return response.data;
}

export async function fetchPayouts(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Payout>> {
  const response = await httpClient.get<Page<Payout>>('/owner/payouts', {
    params: { cursor },
    signal,
  });
  return response.data;
}

export async function createExportLink(): Promise<string> {
  const response = await httpClient.post<Schemas['ExportLink']>('/owner/earnings/export');
  return response.data.url;
}

export async function sendPayoutAccountCode(details: BankDetails): Promise<Schemas['SentCode']> {
  const response = await httpClient.post<Schemas['SentCode']>(
    '/owner/payout-account/code',
    details
  );
  return response.data;
}

export async function changePayoutAccount(
  request: Schemas['ChangePayoutAccountRequest']
): Promise<void> {
  await httpClient.put('/owner/payout-account', request);
}
