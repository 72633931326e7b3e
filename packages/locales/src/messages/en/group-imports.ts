export const groupImports = {};
