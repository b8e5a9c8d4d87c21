import { formatPosition, type Position } from '@dispatch/domain';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { APP_SCHEME, coordinates, phoneLink, webDirections } from './link-targets';
import { finishStartingFixes } from './location';
import { showToast } from './toast';

export const linkPrefixes: string[] = [APP_SCHEME];

// `canOpenURL` is never asked: Android says no to any scheme that the manifest does not list.
export async function openDirections(position: Position): Promise<void> {
  const mapsApp =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${coordinates(position)}`
      : `geo:0,0?q=${coordinates(position)}`;
  await finishStartingFixes();
  await Linking.openURL(mapsApp)
    .catch(() => Linking.openURL(webDirections(position)))
    .catch(() => showToast('No maps app found', { description: formatPosition(position) }));
}

export async function callPhone(phone: string): Promise<void> {
  await Linking.openURL(phoneLink(phone)).catch(() =>
    showToast('This device cannot make calls', { description: phone }),
  );
}

export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export async function shareLink(link: string): Promise<'copied' | 'shared' | 'failed'> {
  return Share.share({ message: link }).then(
    () => 'shared',
    () => 'failed',
  );
}

export const openInPhoneApp: ((token: string) => void) | null = null;
