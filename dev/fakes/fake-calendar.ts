import { createStore } from 'zustand';

import type { DeviceCalendar, DeviceEvent, EventDetails } from '@/services/device-calendar';

interface StoredEvent extends DeviceEvent {
  calendarId: string;
}

export class FakeCalendar implements DeviceCalendar {
  readonly store = createStore(() => ({ isPermissionDenied: false }));
  readonly subscribedUrls: string[] = [];
  private readonly titlesByCalendarId = new Map<string, string>();
  private events: StoredEvent[] = [];
  private nextId = 1;

  async hasPermission(): Promise<boolean> {
    return !this.store.getState().isPermissionDenied;
  }

  async requestPermission(): Promise<void> {}

  async openSystemSettings(): Promise<void> {
    this.store.setState({ isPermissionDenied: false });
  }

  async openSubscription(url: string): Promise<void> {
    this.subscribedUrls.push(url);
  }

  async listCalendars(): Promise<{ id: string; title: string }[]> {
    return [...this.titlesByCalendarId].map(([id, title]) => ({ id, title }));
  }

  async createCalendar(title: string): Promise<string> {
    const calendarId = String(this.nextId++);
    this.titlesByCalendarId.set(calendarId, title);
    return calendarId;
  }

  async deleteCalendar(calendarId: string): Promise<void> {
    this.titlesByCalendarId.delete(calendarId);
    this.events = this.events.filter((event) => event.calendarId !== calendarId);
  }

  async listEvents(calendarId: string): Promise<DeviceEvent[]> {
    return this.events.filter((event) => event.calendarId === calendarId);
  }

  async createEvent(calendarId: string, details: EventDetails): Promise<void> {
    const event: StoredEvent = {
      ...details,
      calendarId,
      update: async (newDetails) => {
        Object.assign(event, newDetails);
      },
      delete: async () => {
        this.events = this.events.filter((other) => other !== event);
      },
    };
    this.events.push(event);
  }
}
