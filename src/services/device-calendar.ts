/** An all-day event on the `YYYY-MM-DD` `date`. */
export interface EventDetails {
  title: string;
  date: string;
  notes: string;
}

export interface DeviceEvent extends EventDetails {
  update(details: EventDetails): Promise<void>;
  delete(): Promise<void>;
}

export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Hands an iCalendar `url` to a calendar app. Rejects if none accepts subscriptions. */
  openSubscription(url: string): Promise<void>;
  listCalendars(): Promise<{ id: string; title: string }[]>;
  /** Returns the id of the new calendar. */
  createCalendar(title: string, color: string): Promise<string>;
  deleteCalendar(calendarId: string): Promise<void>;
  /** Returns the events from one year ago to three years ahead, shifted by `offsetYears`. */
  listEvents(calendarId: string, offsetYears?: number): Promise<DeviceEvent[]>;
  createEvent(calendarId: string, details: EventDetails): Promise<void>;
}
