/** Replaces an imported stylesheet or asset with its path. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
  getCacheKey: (_source, filePath) => require('node:crypto').hash('md5', filePath),
};
