/** Words that many screens share. */
export const words = {
  addRobot: 'Add robot',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  hide: 'Hide password',
  show: 'Show password',
  openSettings: 'Open phone settings',
  retry: 'Retry',
  save: 'Save',
  seeOnMap: 'See on map',
  timeUnknown: 'Time unknown',
  undo: 'Undo',
  tabs: { index: 'Home', map: 'Map', schedule: 'Schedule', history: 'History' },
} as const;

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
