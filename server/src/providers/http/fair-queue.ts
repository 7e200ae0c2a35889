import type { RequestPriority } from '../../lib/catalog-enums.js';

/**
 * Who is served next, in rotation; a turn with no entry is skipped. Under full load users get five
 * requests in eight, refreshes two and imports one.
 */
const TURNS: RequestPriority[][] = [
  ['interactive'],
  ['interactive'],
  ['confirmation', 'background'],
  ['interactive'],
  ['import'],
  ['interactive'],
  ['interactive'],
  ['confirmation', 'background'],
];

/** A weighted round-robin queue, first in, first out within each turn. */
export class FairQueue<Entry extends { priority: RequestPriority }> {
  private entries: Entry[] = [];
  private turnIndex = 0;

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  addEntry(entry: Entry): void {
    this.entries.push(entry);
  }

  removeEntry(entry: Entry): void {
    this.entries = this.entries.filter((other) => other !== entry);
  }

  takeNextEntry(): Entry | undefined {
    while (!this.isEmpty) {
      const priorities = TURNS[this.turnIndex];
      this.turnIndex = (this.turnIndex + 1) % TURNS.length;
      const entry = this.entries.find(({ priority }) => priorities?.includes(priority));
      if (entry) {
        this.removeEntry(entry);
        return entry;
      }
    }
    return undefined;
  }
}
