/** A phone's Back already reaches the dialog that is open. */
export function useBrowserBack(_onBack: () => void): void {}
