// What Lingui's macros call. The rules and the client word their errors with the same one.
export { i18n } from '@dispatch/domain';
