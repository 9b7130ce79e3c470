import type { EmptySalon } from '../small-salon';
import { StandInTerminal, type StandInOptions } from './stand-in-terminal';

export type PairedStandIn = StandInTerminal & { readerId: string };

/** Starts a stand-in terminal and has the salon's manager pair it, as with a real one. */
export async function pairStandIn(
  { manager, center }: Pick<EmptySalon, 'manager' | 'center'>,
  { name = 'Front desk reader', ...options }: StandInOptions & { name?: string } = {},
): Promise<PairedStandIn> {
  const terminal = await StandInTerminal.start(options);
  const reader = await manager.api.addReader({
    body: { ...terminal.pairing, centerId: center.id, name },
  });
  return Object.assign(terminal, { readerId: reader.id });
}
