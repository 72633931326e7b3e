/**
 * Makes Node load a server-side module, outside Jest's sandbox. The server then runs untransformed,
 * without React Native's globals, and loads once for each worker instead of once for each file.
 */
module.exports = {
  process: () => ({ code: 'module.exports = requireOutsideSandbox(__filename);' }),
};
