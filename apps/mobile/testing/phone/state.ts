import type { Position } from '@dispatch/domain';
import type Sqlite from 'better-sqlite3';
import type { LocationTaskOptions } from 'expo-location';
import type { ComponentType } from 'react';
import { outside } from '../outside';

export const isIos = process.env.EXPO_OS === 'ios';

/** `expired` follows "Only this time", and `dismissed` a dialog closed with no answer. */
type LocationGrant =
  'undetermined' | 'precise' | 'approximate' | 'denied' | 'expired' | 'dismissed';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  dueAt: number;
}

type Listener<T> = (value: T) => void;

/** What dies with the app's process. */
export function newProcess() {
  return {
    App: null as ComponentType | null,
    tasks: new Map<string, (body: object) => Promise<unknown>>(),
    appStateListeners: new Set<Listener<string>>(),
    networkListeners: new Set<Listener<object>>(),
    tapListeners: new Set<Listener<object>>(),
    linkListeners: new Set<Listener<{ url: string }>>(),
    positionWatchers: new Set<Listener<object>>(),
    connections: 0,
    toasts: [] as { title: string; description?: string; action?: { onPress(): void } }[],
  };
}

export function newPhone() {
  return {
    process: newProcess(),
    appState: 'background' as 'active' | 'inactive' | 'background',
    buildSettings: {} as Record<string, unknown>,
    languages: ['en'] as (string | null)[],
    errorLog: [] as unknown[][],
    launchLink: null as string | null,
    openedLinks: [] as string[],
    /** Links that no installed app handles. */
    unhandledLinks: /^$/,

    isOnline: true,
    requests: [] as string[],

    isDiskFull: false,
    database: new outside.Sqlite(':memory:') as Sqlite.Database,
    folders: new Map<string, { isExcludedFromBackup: boolean }>(),
    preferences: new Map<string, string>(),
    keychain: new Map<string, { value: string; isReadableWhenLocked: boolean }>(),
    /** `never_unlocked` is a phone that has been restarted and left alone. */
    lock: 'unlocked' as 'unlocked' | 'locked' | 'never_unlocked',

    position: { lat: 48.1, lon: 11.5 } as Position,
    locationGrant: 'undetermined' as LocationGrant,
    /** What the user will tap in the permission dialog. */
    locationAnswer: 'precise' as LocationGrant,
    locationDialogs: 0,
    isLocationOn: true,
    /** Survives a reboot, which the stream does not. */
    locationTask: null as { name: string; options: LocationTaskOptions } | null,
    stream: null as { last: (Position & { at: number }) | null; movedAt: number } | null,
    pollTask: null as string | null,

    notificationGrant: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    notificationAnswer: 'granted' as 'granted' | 'denied',
    channels: new Set<string>(),
    notifications: [] as LocalNotification[],
    lastTap: null as object | null,
  };
}

/** Everything about the stand-in phone. Tests may read and set any of it. */
export const phone = newPhone();

export function subscribe<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
