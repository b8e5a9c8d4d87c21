import type { Api } from '@dispatch/client';
import { CATALOGUES, isLanguage, type Language, type Role, type User } from '@dispatch/domain';
import type { Messages } from '@lingui/core';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { deviceLanguages, markPageLanguage } from '@/platform/device-language';
import { readPreference, writePreference } from '@/platform/preferences';

const CHOICE = 'language';
const copyOf = (language: Language): string => `catalogue.${language}`;

/** The language on screen. */
export const languageStore = createStore<Language>(() => 'en');

async function download(language: Exclude<Language, 'en'>): Promise<void> {
  const { messages } = await CATALOGUES[language]();
  i18n.load(language, messages as Messages);
  await writePreference(copyOf(language), JSON.stringify(messages));
}

/** A browser with no signal cannot download a catalogue, so it starts from the copy that it kept. */
async function activate(language: Language): Promise<void> {
  if (language !== 'en') {
    const copy = await readPreference(copyOf(language));
    if (copy) i18n.load(language, JSON.parse(copy));
    const downloading = download(language);
    if (copy) downloading.catch(() => undefined);
    else await downloading;
  }
  i18n.activate(language);
  markPageLanguage(language);
  languageStore.setState(language, true);
}

/** The language that was chosen here, or else the device's. An admin's screens are in English. */
export async function showLanguageFor(role: Role | null): Promise<void> {
  const wanted = role === 'admin' ? [] : [await readPreference(CHOICE), ...deviceLanguages()];
  await activate(wanted.find(isLanguage) ?? 'en').catch(() => activate('en'));
}

/** Rejects, and changes nothing, when a browser cannot download the language. */
export async function chooseLanguage(language: Language): Promise<void> {
  await activate(language);
  await writePreference(CHOICE, language);
}

/** The server writes a technician's e-mails in it. With no signal, those stay as they were. */
export function reportLanguage({ api, user }: { api: Api; user: User }): void {
  const language = languageStore.getState();
  if (user.role === 'technician')
    api.call('editProfile', { body: { language } }).catch(() => undefined);
}
