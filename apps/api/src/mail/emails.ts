import { CATALOGUES, LIMITS, type User } from '@dispatch/domain';
import { type Messages, setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Email } from '../foundation/mailer';

type Recipient = Pick<User, 'name' | 'email' | 'language'>;

const GREETING = /*i18n*/ 'Hello {name},';
const LINK_LIFE = /*i18n*/ 'The link works once, for {days} days.';

/** Each has a subject, the paragraphs before its link, and those after it. */
const TEXTS = {
  invite: {
    subject: /*i18n*/ 'Your invitation to Service Dispatch',
    before: [
      /*i18n*/ 'You are invited to join your team on Service Dispatch. Open this link to choose a password:',
    ],
    after: [LINK_LIFE],
  },
  reset: {
    subject: /*i18n*/ 'Choose a new Service Dispatch password',
    before: [/*i18n*/ 'Your admin made you a link to choose a new password:'],
    after: [LINK_LIFE],
  },
  oneUnseen: {
    subject: /*i18n*/ 'New task for you: {title}',
    before: [
      /*i18n*/ 'The task "{title}" was assigned to you and has not reached your phone yet.',
      /*i18n*/ 'Open the app to accept or decline it, or use this link:',
    ],
    after: [],
  },
  severalUnseen: {
    subject: /*i18n*/ '{count} new tasks for you',
    before: [
      /*i18n*/ '"{title}" and {others} more were assigned to you and have not reached your phone yet.',
      /*i18n*/ 'Open the app to accept or decline them, or use this link:',
    ],
    after: [],
  },
};

/** Keeps typed text on its line, where it cannot pose as part of the e-mail. */
function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

async function write(
  to: Recipient,
  kind: keyof typeof TEXTS,
  link: string,
  values: Record<string, string | number>,
): Promise<Email> {
  // The shared instance words the API's errors, and must stay in English.
  const locale = to.language ?? 'en';
  const messages = locale === 'en' ? {} : (await CATALOGUES[locale]()).messages;
  const i18n = setupI18n({ locale, messages: { [locale]: messages as Messages } });
  i18n.setMessagesCompiler(compileMessage);
  const word = (template: string): string =>
    oneLine(i18n._(template, { ...values, name: to.name }));
  const { subject, before, after } = TEXTS[kind];
  return {
    to: { name: oneLine(to.name), address: to.email },
    subject: word(subject),
    text: [word(GREETING), ...before.map(word), link, ...after.map(word)].join('\n\n'),
  };
}

export function linkEmail(user: User, link: string): Promise<Email> {
  return write(user, user.state === 'invited' ? 'invite' : 'reset', link, {
    days: LIMITS.linkDays,
  });
}

export function unseenAssignmentsEmail(
  technician: Recipient,
  title: string,
  count: number,
  link: string,
): Promise<Email> {
  const kind = count === 1 ? 'oneUnseen' : 'severalUnseen';
  return write(technician, kind, link, { title, count, others: count - 1 });
}
