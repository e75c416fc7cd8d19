export const fakeMapAdapter = {};
