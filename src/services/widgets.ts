import type { Category } from '@/lib/api/generated';

/** iOS stores widget data as a property list, so a field is omitted and never null or undefined. */
export interface WidgetRelease {
  title: string;
  category: Category;
  coverUrl?: string;
  /** The link that a tap opens. */
  url: string;
  /** "S2 E6" or "In cinemas". */
  detail: string;
  /** "Today", "Tomorrow" or "22 Jan". */
  dayLabel: string;
  /** "Sat 9 Jan, 21:00". */
  dateLabel: string;
  /** The days left as a value and its unit: "70" and "days", or "Today" and "". */
  count: { value: string; unit: string };
  /** True today and tomorrow. */
  isImminent: boolean;
  /** Epoch milliseconds. Set for the last hours before a pinned release. */
  timer?: { startsAt: number; endsAt: number };
}

export interface WidgetContent {
  releases: WidgetRelease[];
  /** The pinned release, or else the first of `releases`. */
  countdown?: WidgetRelease;
  /** What a widget shows when it has no release. */
  notice: { title: string; body: string };
}

export interface WidgetEntry {
  /** Epoch milliseconds. The entry is shown until the next one starts. */
  startsAt: number;
  content: WidgetContent;
}

export interface Widgets {
  /** Replaces what the widgets and the Live Activity show. `entries` are in time order. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
}
