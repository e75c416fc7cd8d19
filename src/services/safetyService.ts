import type { Page, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type NewReport = Schemas['CreateReportRequest'];
export type ReportTarget = Pick<NewReport, 'targetType' | 'targetId'>;
export type Block = Schemas['Block'];

export async function createReport(report: NewReport): Promise<void> {
  await httpClient.post('/reports', report);
}

export async function fetchBlocks(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Block>> {
  const response = await httpClient.get<Page<Block>>('/me/blocks', { params: { cursor }, signal });
  return response.data;
}

export async function blockUser(userId: string): Promise<void> {
  await httpClient.post('/me/blocks', { userId });
}

export async function unblockUser(userId: string): Promise<void> {
  await httpClient.delete(`/me/blocks/${userId}`);
}
