const path = require('node:path');

const configFile = path.join(__dirname, '../../dev/vite.config.mts');

/** Builds the preview for production, and serves it on a free port. */
async function startPreview() {
  const vite = await import('vite');
  await vite.build({ configFile, logLevel: 'error' });
  const server = await vite.preview({
    configFile,
    preview: { port: Number(process.env.PORT ?? 0) },
  });
  return {
    origin: new URL(server.resolvedUrls.local[0]).origin,
    close: () => server.close(),
  };
}

module.exports = { startPreview };
