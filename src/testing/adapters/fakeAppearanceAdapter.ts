export const fakeAppearanceAdapter = { setColorScheme: jest.fn() };
