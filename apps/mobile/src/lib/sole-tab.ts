export interface TabEvents {
  /** This copy of the app may use the device's storage. */
  onOwned(): void;
  /** Another copy is using it. */
  onElsewhere(): void;
}

/** A phone runs one copy of the app, so it always owns the outbox. */
export function claimOutbox({ onOwned }: TabEvents): { takeOver(): void } {
  onOwned();
  return { takeOver: () => undefined };
}
