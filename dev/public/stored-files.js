/* eslint-env serviceworker */

// Serves the preview's stored files by address, as `file://` does on a tablet.
const PREFIX = '/stored/';

async function respond(path) {
  const names = path.split('/').map(decodeURIComponent);
  const fileName = names.pop();
  try {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) {
      folder = await folder.getDirectoryHandle(name);
    }
    const handle = await folder.getFileHandle(fileName);
    return new Response(await handle.getFile());
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event => event.waitUntil(clients.claim()));
self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PREFIX)) {
    event.respondWith(respond(pathname.slice(PREFIX.length)));
  }
});
