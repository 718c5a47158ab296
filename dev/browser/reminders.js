/** Records scheduled reminders in memory; none fires. */
export const createMemoryReminders = () => {
  const remindersById = new Map();
  return {
    requestPermission: async () => true,
    schedule: async (id, fireAt, title, { body }) => {
      remindersById.set(id, { id, fireAt, title, body });
      return 'scheduled';
    },
    cancel: async (id) => remindersById.delete(id),
    listScheduled: async () => [...remindersById.values()],
    subscribeToOpen: () => () => {},
  };
};
