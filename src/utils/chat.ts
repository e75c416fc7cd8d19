import i18next from 'i18next';

import { getNow } from './clock';
import { formatDate, formatDay, formatTime, getZonedTime, type Instant } from './time';

import type { Schemas } from '@/services/apiTypes';

type Message = Schemas['Message'];

export const MAX_MESSAGE_LENGTH = 2000;

/** Return `history`, which is oldest first, with the `liveMessages` that continue it without a gap. */
export function appendLiveMessages(history: Message[], liveMessages: Message[]): Message[] {
  const messages = [...history];
  for (const message of [...liveMessages].sort((a, b) => a.sequence - b.sequence)) {
    if (message.sequence === getLastSequence(messages) + 1) {
      messages.push(message);
    }
  }
  return messages;
}

export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** The notice that replaces a message without content, or `null` for an ordinary message. */
export function getRemovalNotice(message: Message): string | null {
  if (message.hidden) {
    return i18next.t('chat.hiddenMessage');
  }
  return message.text || message.attachmentUrl ? null : i18next.t('chat.erasedMessage');
}

export function getThreadTitle({ counterpart }: Schemas['ThreadSummary']): string {
  if (!counterpart) {
    return i18next.t('chat.support');
  }
  return counterpart.name || i18next.t('common.deletedUser');
}

export function getCounterpartRole({ kind, counterpart, space }: Schemas['ThreadSummary']) {
  if (kind !== 'booking') {
    return kind;
  }
  return counterpart?.id === space?.ownerId ? 'owner' : 'driver';
}

function countDaysAgo(instant: Instant): number {
  return getZonedTime(getNow()).startOf('day').diff(getZonedTime(instant).startOf('day'), 'days');
}

/** `Today`, `Yesterday` or `Fri 7 May` */
export function formatMessageDay(instant: Instant): string {
  const recentDays = [i18next.t('chat.today'), i18next.t('chat.yesterday')];
  return recentDays[countDaysAgo(instant)] ?? formatDay(instant);
}

/** `09:32`, `Yesterday` or `7 May` */
export function formatLastActivity(instant: Instant): string {
  const recentDays = [formatTime(instant), i18next.t('chat.yesterday')];
  return recentDays[countDaysAgo(instant)] ?? formatDate(instant);
}
