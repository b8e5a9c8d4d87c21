import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

/**
 * Turns a template and its values into words. English has no catalogue, since its words stand in
 * the code. The server stays in English, and the app switches to its reader's language.
 */
export const i18n = setupI18n({ locale: 'en', messages: { en: {} } });
i18n.setMessagesCompiler(compileMessage);
