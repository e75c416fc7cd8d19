export const chatKeys = {
  threads: ['threads'],
  list: ['threads', 'list'],
  unreadCount: ['threads', 'unreadCount'],
  details: ['threads', 'detail'],
  detail: (threadId: string) => ['threads', 'detail', threadId],
  messages: (threadId: string) => ['messages', threadId],
};
