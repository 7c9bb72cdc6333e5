export const settingsText = {
  title: 'Settings',
  noRobotHint: 'Add a robot to see its settings.',
  robot: 'Robot',
  model: 'Model',
  firmware: 'Firmware version',
  address: 'IP address',
  notReported: 'Not reported',
  alerts: 'Alerts on this phone',
  notifications: 'Notifications',
  notificationsHint: 'Alerts come only while the app is open. With this off, they appear inside the app.',
  notificationsDenied: 'Notifications are not allowed for this app, so alerts appear inside it.',
  problemsOnly: 'Problems only',
  problemsOnlyHint: 'No alert when a run simply finishes or is stopped.',
  addAnother: 'Add another robot',
  remove: 'Remove robot',
  removeQuestion: (name: string): string => `Remove ${name}?`,
  removeConsequence:
    'Its history, maps and pairing are deleted from this phone. The robot will keep running its schedule.',
  removeConfirm: 'Remove',
  removeIncomplete:
    'Some of the robot’s data could not be deleted yet. The app tries again when it next starts.',
};
