export const branches = {
  auditMessages: {
    branchCreated: 'Added the {{name}} branch',
    branchUpdated: 'Edited the {{name}} branch',
  },
};
