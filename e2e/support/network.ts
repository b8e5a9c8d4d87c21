/** The server takes the request, but the browser never hears so. */
export function loseOneReply(page, path) {
  let isLost = false;
  return page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}
