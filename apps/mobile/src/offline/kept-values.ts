import { createStore } from 'zustand/vanilla';
import { Turns } from './turns';
import type { Vault } from './vault';

/** Small values that outlive a restart and a sign-out: a payment's id, the paired reader, a draft. */
export class KeptValues {
  readonly state = createStore<Record<string, unknown>>(() => ({}));
  private readonly turns = new Turns();

  constructor(private readonly vault: Vault) {}

  async load(): Promise<void> {
    const names = await this.vault.names('kept');
    const entries = names.map(async (name) => [name, await this.vault.get('kept', name)]);
    this.state.setState(Object.fromEntries(await Promise.all(entries)));
  }

  /** Resolves once the value is on the disk. Null removes it. */
  set(name: string, value: unknown): Promise<void> {
    return this.turns.take(async () => {
      await (value === null
        ? this.vault.remove('kept', [name])
        : this.vault.set('kept', name, value));
      this.state.setState({ [name]: value });
    });
  }
}
