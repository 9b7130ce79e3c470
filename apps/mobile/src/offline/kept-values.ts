import { createStore } from 'zustand/vanilla';
import { conflict } from '@salon/core/refusal';
import { readShelf } from './read-shelf';
import { Turns } from './turns';
import type { Vault } from './vault';

/** The session shares the shelf. It reads its value itself, and each sign-in writes it anew. */
export const SESSION_KEY = 'session';

const IN_THE_WAY = 'Something saved earlier on this device cannot be read. See Needs review first.';

/** Small values that outlive a restart and a sign-out: a payment's id, the paired reader, a draft. */
export class KeptValues {
  readonly state = createStore<Record<string, unknown>>(() => ({}));
  readonly trouble = createStore<{ unreadable: readonly string[] }>(() => ({ unreadable: [] }));
  private readonly turns = new Turns();

  constructor(private readonly vault: Vault) {}

  get unreadable(): readonly string[] {
    return this.trouble.getState().unreadable;
  }

  async load(): Promise<void> {
    await this.read((await this.vault.names('kept')).filter((name) => name !== SESSION_KEY));
  }

  readAgain(): Promise<void> {
    return this.turns.take(() => this.read(this.unreadable));
  }

  /** Drops the values that one more try cannot read. */
  discardUnreadable(): Promise<void> {
    return this.turns.take(async () => {
      await this.read(this.unreadable);
      await this.vault.remove('kept', this.unreadable);
      this.trouble.setState({ unreadable: [] });
    });
  }

  /** Resolves once the value is on the disk. Null removes it. */
  set(name: string, value: unknown): Promise<void> {
    return this.turns.take(async () => {
      // It may be the id of a payment whose result is not known yet.
      if (this.unreadable.includes(name)) throw conflict('unreadable', IN_THE_WAY);
      await (value === null
        ? this.vault.remove('kept', [name])
        : this.vault.set('kept', name, value));
      this.state.setState({ [name]: value });
    });
  }

  private async read(names: readonly string[]): Promise<void> {
    const { values, unreadable } = await readShelf(this.vault, 'kept', names);
    this.state.setState(values);
    this.trouble.setState({ unreadable });
  }
}
