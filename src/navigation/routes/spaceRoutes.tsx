export type SpaceParamList = {
  Space: { spaceId: string; period?: { start: string; end: string } };
  BookingForm: { spaceId: string; period?: { start: string; end: string } };
};

export const spaceRoutes = <></>;
