/**
 * Makes Node load a module that the server uses, outside Jest's sandbox. It then runs untransformed,
 * without React Native's globals, and loads once for each worker instead of once for each file.
 */
module.exports = {
  process: () => ({ code: 'module.exports = requireOutsideSandbox(__filename);' }),
};
