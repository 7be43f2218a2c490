/** A phone's Back goes through the navigator, which can already hold it. */
export function useBrowserExitGuard(_isOn: boolean, _onHeld: (go: () => void) => void): void {}
