import type {Simulation} from './Simulation';

/**
 * One step of a sequence. choice selects its target or variant. A command does
 * nothing when the screens would not offer it.
 */
export type Command = (simulation: Simulation, choice: number) => unknown;

export function selectItem<Item>(
  items: readonly Item[],
  choice: number,
): Item | undefined {
  return items[choice % items.length];
}
