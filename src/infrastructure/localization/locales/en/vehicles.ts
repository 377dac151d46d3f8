export const vehicles = {
  pick: 'Which vehicle?',
  archive: {
    archived: 'Archived',
  },
};
