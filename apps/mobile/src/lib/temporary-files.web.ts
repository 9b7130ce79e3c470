export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A browser forgets its object URLs when the page closes. */
export function discardLeftovers(): void {}
