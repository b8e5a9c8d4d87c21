interface BrowserSharing {
  /** Lasts until the function that it returns is called. */
  askForLockInTaps(): () => void;
}

/** Set in a browser, which shares its location only while the page is on screen. */
export const browserSharing: BrowserSharing | null = null;
