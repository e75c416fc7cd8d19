export type ProfileParamList = Record<never, never>;

export const profileRoutes = <></>;
