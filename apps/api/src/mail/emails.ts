import { LIMITS, type User } from '@dispatch/domain';
import type { Email } from '../foundation/mailer';

type Recipient = Pick<User, 'name' | 'email'>;

/** Keeps typed text on its line, where it cannot pose as part of the e-mail. */
function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

function email(to: Recipient, subject: string, ...paragraphs: string[]): Email {
  const name = oneLine(to.name);
  return {
    to: { name, address: to.email },
    subject: oneLine(subject),
    text: [`Hello ${name},`, ...paragraphs.map(oneLine)].join('\n\n'),
  };
}

export function linkEmail(user: User, link: string): Email {
  const isInvite = user.state === 'invited';
  return email(
    user,
    isInvite ? 'Your invitation to Service Dispatch' : 'Choose a new Service Dispatch password',
    isInvite
      ? 'You are invited to join your team on Service Dispatch. Open this link to choose a password:'
      : 'Your admin made you a link to choose a new password:',
    link,
    `The link works once, for ${LIMITS.linkDays} days.`,
  );
}

export function unseenAssignmentsEmail(
  technician: Recipient,
  firstTitle: string,
  count: number,
  link: string,
): Email {
  const isOne = count === 1;
  return email(
    technician,
    isOne ? `New task for you: ${firstTitle}` : `${count} new tasks for you`,
    isOne
      ? `The task "${firstTitle}" was assigned to you and has not reached your phone yet.`
      : `"${firstTitle}" and ${count - 1} more were assigned to you and have not reached your phone yet.`,
    `Open the app to accept or decline ${isOne ? 'it' : 'them'}, or use this link:`,
    link,
  );
}
