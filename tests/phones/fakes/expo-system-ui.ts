export const setBackgroundColorAsync = jest.fn(async () => {});
