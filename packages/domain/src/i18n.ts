import { setupI18n } from '@lingui/core';
import { type CompiledMessage, compileMessage } from '@lingui/message-utils/compileMessage';

/**
 * Turns a template and its values into words. English has no catalogue, since its words stand in
 * the code. The server stays in English, and the app switches to its reader's language.
 */
export const i18n = setupI18n({ locale: 'en', messages: { en: {} } });

// Lingui would parse a template again at each use, which a list does for every row.
const compiled = new Map<string, CompiledMessage>();
i18n.setMessagesCompiler((template) => {
  const message = compiled.get(template) ?? compileMessage(template);
  compiled.set(template, message);
  return message;
});
