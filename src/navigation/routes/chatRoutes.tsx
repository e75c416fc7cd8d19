export type ChatParamList = { Thread: { threadId: string } };

export const chatRoutes = <></>;
