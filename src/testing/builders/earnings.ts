export function buildEarnings({ balance = {}, ...overrides } = {}) {
  return {
    balance: { upcoming: 300_00, disputed: 0, due: 1_200_00, paidOut: 5_000_00, ...balance },
    months: [
      { month: '2027-05', amount: 1_400_00, bookingCount: 3 },
      { month: '2027-04', amount: 5_100_00, bookingCount: 9 },
    ],
    payoutAccount: null,
    ...overrides,
  };
}

export function buildMonthReport(overrides = {}) {
  return {
    month: '2027-05',
    amount: 1_400_00,
    bookingCount: 3,
    dailyAmounts: [500_00, 0, 900_00, ...Array(28).fill(0)],
    spaces: [{ spaceId: 'space-1', title: 'Heated garage', amount: 1_400_00, bookingCount: 3 }],
    ...overrides,
  };
}
