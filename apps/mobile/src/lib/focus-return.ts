/** A phone has no keyboard focus to give back. */
export function useFocusReturn(): void {}
