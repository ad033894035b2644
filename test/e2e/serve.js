const { startPreview } = require('../support/preview');

module.exports = async () => {
  const preview = await startPreview();
  process.env.PREVIEW_ORIGIN = preview.origin;
  return preview.close;
};
