/** Returns the showDialog options that confirm deleting a `noun`. */
export function createDeletionDialog(noun, message) {
  return {
    icon: 'trash-outline',
    title: `Delete this ${noun}?`,
    message,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
