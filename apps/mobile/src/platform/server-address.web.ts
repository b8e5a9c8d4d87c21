export const fixedServerUrl: string | null = window.location.origin;

export const builtInServerUrl = (): string | null => fixedServerUrl;
