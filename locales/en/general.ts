export const generalMessages = {
  common: {
    appName: 'HaruPost',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    closeDialog: 'Close dialog',
    copy: 'Copy',
    delete: 'Delete',
    discard: 'Discard',
    dismiss: 'Dismiss',
    done: 'Done',
    edit: 'Edit',
    hideKeyboard: 'Hide keyboard',
    loading: 'Loading',
    next: 'Next',
    number: '{{value, number}}',
    open: 'Open',
    openSettingsFailed:
      'Couldn’t open system settings. Open them from your home screen.',
    openUrlFailed:
      'Couldn’t open the page. Enter this address in your browser:',
    previous: 'Previous',
    retry: 'Retry',
    save: 'Save',
    share: 'Share',
    today: 'Today',
    tomorrow: 'Tomorrow',
    undo: 'Undo',
  },
  dateFormats: {
    short: 'MMM d',
    shortWithYear: 'MMM d, yyyy',
    shortWithWeekday: 'EEE, MMM d',
    full: 'EEEE, MMMM d',
    month: 'MMMM yyyy',
    weekday: 'EEEE',
    weekdayInitial: 'EEEEE',
  },
  tabs: {
    Home: 'Home',
    TopicBank: 'Topic bank',
    Calendar: 'Calendar',
    Settings: 'Settings',
  },
  validation: {
    required: 'Please fill this in.',
    tooShort: 'Enter at least {{min}} characters.',
    tooLong: 'Keep it to {{max, number}} characters or fewer.',
    inputTooLong:
      'That text is over the limit of {{max, number}} characters, so it wasn’t added.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    keepEditing: 'Keep editing',
  },
  export: {
    copyFailed: 'Couldn’t copy. Try again, or use Share.',
    shareFailed: 'Couldn’t open the share sheet. Try again.',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'This screen couldn’t be shown. Your saved work is still on this phone.',
    goHome: 'Back to Home',
  },
  storage: {
    saveStatus: {
      saved: 'Saved',
      saving: 'Saving',
      failed: 'Not saved',
    },
    saveFailed:
      'Your latest changes aren’t saved yet. Keep the app open and check your free storage.',
    retrySave: 'Save again',
    readFailed: 'Some of your data couldn’t be loaded. Nothing was erased.',
    readOnlyTitle: 'Not loaded yet',
    readOnly: 'This can’t be changed until it loads. Tap Retry at the top.',
    corruptRecords:
      '{{count, number}} damaged items couldn’t be opened. Their raw text is kept in your backups.',
    corruptRecords_one:
      '1 damaged item couldn’t be opened. Its raw text is kept in your backups.',
    recoveredTopicTitle: 'Recovered post',
    contentTooLarge:
      'These posts are too long to save. Shorten one of them first.',
    contentUnreadableTitle: 'Couldn’t load these posts',
    contentUnreadableMessage: 'They are still on this phone. Try again.',
    contentMissingTitle: 'No posts here',
    contentMissingMessage: 'Go back and choose a topic to create new ones.',
    newerFormatTitle: 'Update HaruPost',
    newerFormatMessage:
      'Your data was saved by a newer version. It is untouched, and opens once you update the app.',
  },
};
