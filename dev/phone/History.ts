import type { CallOptions } from '../../src/device/Dialer';
import type { SmsResult } from '../../src/device/SmsGateway';

/** Something that left the app. `at` is wall-clock time. */
export interface LogEntry {
  at: number;
  kind: 'text' | 'call' | 'dialer' | 'composer' | 'launch';
  to: string;
  body?: string;
  outcome?: string;
}

export interface Timestamps {
  at: number;
  /** Unaffected by clock changes and reboots. */
  monotonicTime: number;
}

export type OutgoingText = Timestamps &
  SmsResult & { to: string; body: string; partCount: number; subscriptionId: number | null };

export type OutgoingCall = Timestamps & CallOptions & { to: string; outcome: 'placed' | 'failed' };

/** Append-only lists, oldest first. */
export interface History {
  log: LogEntry[];
  texts: OutgoingText[];
  calls: OutgoingCall[];
  speech: { text: string; locale: string }[];
  announcements: string[];
  vibrations: number[];
}

export function createHistory(): History {
  return { log: [], texts: [], calls: [], speech: [], announcements: [], vibrations: [] };
}
