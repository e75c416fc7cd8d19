import type { Page, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Thread = Schemas['Thread'];
export type ThreadSummary = Schemas['ThreadSummary'];
export type Message = Schemas['Message'];

export type ThreadSubject = { spaceId: string } | { bookingId: string } | 'support';

function getSubjectPath(subject: ThreadSubject): string {
  if (subject === 'support') {
    return '/support';
  }
  return 'spaceId' in subject ? `/spaces/${subject.spaceId}` : `/bookings/${subject.bookingId}`;
}

/** Return the subject's thread, which the server creates on the first call. */
export async function openThread(subject: ThreadSubject): Promise<Thread> {
  const response = await httpClient.post<Thread>(`${getSubjectPath(subject)}/thread`);
  return response.data;
}

export async function fetchThreads(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<ThreadSummary>> {
  const response = await httpClient.get<Page<ThreadSummary>>('/threads', {
    params: { cursor },
    signal,
  });
  return response.data;
}

export async function fetchThread(threadId: string, signal: AbortSignal): Promise<Thread> {
  const response = await httpClient.get<Thread>(`/threads/${threadId}`, { signal });
  return response.data;
}

export async function fetchMessages(
  threadId: string,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Message>> {
  const response = await httpClient.get<Page<Message>>(`/threads/${threadId}/messages`, {
    params: { cursor },
    signal,
  });
  return response.data;
}

export async function fetchUnreadCount(signal: AbortSignal): Promise<number> {
  const response = await httpClient.get<Schemas['UnreadCount']>('/threads/unread-count', {
    signal,
  });
  return response.data.unreadCount;
}

export async function markThreadRead(threadId: string, sequence: number): Promise<void> {
  await httpClient.post(`/threads/${threadId}/read`, { sequence });
}
