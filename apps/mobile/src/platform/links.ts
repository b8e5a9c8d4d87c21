import { formatPosition, type Position } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import {
  APP_SCHEME,
  phoneLink,
  placeParameter,
  textLink,
  webDirections,
  webPlace,
} from './link-targets';
import { finishStartingFixes } from './location';
import { showToast } from './toast';

export const linkPrefixes: string[] = [APP_SCHEME];

// `canOpenURL` is never asked: Android says no to any scheme that the manifest does not list.
async function openMapsApp(
  place: Position | string,
  appleParameter: 'daddr' | 'q',
  webLink: string,
): Promise<void> {
  const mapsApp =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?${appleParameter}=${placeParameter(place)}`
      : `geo:0,0?q=${placeParameter(place)}`;
  const description = typeof place === 'string' ? place : formatPosition(place);
  await finishStartingFixes();
  await Linking.openURL(mapsApp)
    .catch(() => Linking.openURL(webLink))
    .catch(() => showToast(t`No maps app found`, { description }));
}

/** Starts a route to a position or an address. */
export function openDirections(to: Position | string): Promise<void> {
  return openMapsApp(to, 'daddr', webDirections(to));
}

/** Shows a position or an address, with no route. */
export function openInMaps(place: Position | string): Promise<void> {
  return openMapsApp(place, 'q', webPlace(place));
}

export async function callPhone(phone: string): Promise<void> {
  await Linking.openURL(phoneLink(phone)).catch(() =>
    showToast(t`This device cannot make calls`, { description: phone }),
  );
}

export async function sendText(phone: string, text: string): Promise<void> {
  await Linking.openURL(textLink(phone, text)).catch(() =>
    showToast(t`This device cannot send texts`, { description: phone }),
  );
}

export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export async function shareLink(link: string): Promise<'copied' | 'shared' | 'failed'> {
  return Share.share({ message: link }).then(
    () => 'shared',
    () => 'failed',
  );
}

export const openInPhoneApp: ((token: string) => void) | null = null;
