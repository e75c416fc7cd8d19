export type SearchParamList = Record<never, never>;

export const searchRoutes = <></>;
