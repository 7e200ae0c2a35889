import type { ProblemReason } from '../../../lib/import-types.js';

/** Further problems are only counted, by reason and file. */
const MAX_LISTED_PROBLEM_COUNT = 5000;
const MAX_DETAIL_LENGTH = 200;

export interface RowLocation {
  fileName?: string;
  rowNumber?: number;
}

export interface ParsedProblem extends RowLocation {
  reason: ProblemReason;
  title?: string;
  detail?: string;
  count: number;
}

/** Collects problems. Those of one title with one reason are listed once, with their count. */
export class ProblemList {
  private readonly problemsByKey = new Map<string, ParsedProblem>();

  addProblem(occurrence: Omit<ParsedProblem, 'count'>): void {
    const { reason, fileName } = occurrence;
    const problem: ParsedProblem =
      this.problemsByKey.size < MAX_LISTED_PROBLEM_COUNT
        ? { ...occurrence, detail: occurrence.detail?.slice(0, MAX_DETAIL_LENGTH), count: 1 }
        : { reason, fileName, count: 1 };
    const key = JSON.stringify([reason, fileName, problem.title ?? problem.rowNumber]);
    const listedProblem = this.problemsByKey.get(key);
    if (listedProblem) listedProblem.count += 1;
    else this.problemsByKey.set(key, problem);
  }

  listProblems(): ParsedProblem[] {
    return [...this.problemsByKey.values()];
  }
}
