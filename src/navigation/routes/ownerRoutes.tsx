export type OwnerParamList = { OwnedSpace: { spaceId: string } };

export const ownerRoutes = <></>;
