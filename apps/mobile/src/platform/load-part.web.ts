const RELOADED = 'reloaded-for-part';

/** After an upgrade, a page that was left open asks for files that are gone. It reloads, once. */
export async function loadPart<Part>(loading: Promise<Part>): Promise<Part> {
  try {
    const part = await loading;
    sessionStorage.removeItem(RELOADED);
    return part;
  } catch (error) {
    if (!navigator.onLine || sessionStorage.getItem(RELOADED)) throw error;
    sessionStorage.setItem(RELOADED, 'yes');
    window.location.reload();
    return new Promise(() => undefined);
  }
}
