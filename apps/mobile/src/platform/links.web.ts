import type { Position } from '@dispatch/domain';
import { APP_SCHEME, phoneLink, textLink, webDirections, webPlace } from './link-targets';

export const linkPrefixes: string[] = [`${window.location.origin}/app`];

export async function openDirections(to: Position | string): Promise<void> {
  window.open(webDirections(to), '_blank', 'noopener,noreferrer');
}

export async function openInMaps(place: Position | string): Promise<void> {
  window.open(webPlace(place), '_blank', 'noopener,noreferrer');
}

export async function callPhone(phone: string): Promise<void> {
  window.location.assign(phoneLink(phone));
}

export async function sendText(phone: string, text: string): Promise<void> {
  window.location.assign(textLink(phone, text));
}

/** A page cannot open the browser's settings. */
export const openAppSettings: (() => Promise<void>) | null = null;

export async function shareLink(link: string): Promise<'copied' | 'shared' | 'failed'> {
  try {
    await navigator.clipboard.writeText(link);
    return 'copied';
  } catch {
    return 'failed';
  }
}

export const openInPhoneApp: ((token: string) => void) | null = (token) => {
  const query = new URLSearchParams({ token, server: window.location.origin });
  window.location.assign(`${APP_SCHEME}invite?${query}`);
};
