export const composeAsync = jest.fn();

export function reset() {
  composeAsync.mockReset().mockResolvedValue({ status: "sent" });
}
