export const io = jest.fn();
