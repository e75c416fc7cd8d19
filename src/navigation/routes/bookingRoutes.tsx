export type BookingParamList = { BookingDetail: { bookingId: string; startsPayment?: boolean } };

export const bookingRoutes = <></>;
