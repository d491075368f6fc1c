export const settingsMessages = {
  reminder: {
    title: 'Today’s post',
    emptyBankBody: 'Your topic bank is empty. Add topics to keep posting.',
    genericBody: 'Open HaruPost to see today’s topic.',
    channelName: 'Daily reminder',
  },
  settings: {
    noBrand: 'Not set up yet',
    cardStyle: 'Card style',
    cardThemes: {
      '0': 'Blue',
      '1': 'Cream',
      '2': 'Green',
      '3': 'Black',
    },
    apiKey: {
      title: 'Gemini API key',
      placeholder: 'Paste your key',
      test: 'Test',
      saved: 'Key saved',
      works: 'Key works',
      invalid:
        'A key has only Latin letters, digits and symbols, with no spaces. Copy it again.',
      notice:
        'Optional: with a key, posts are written inside the app. Google bills the key’s holder, receives your prompts, and may use free-tier prompts to improve its products.',
      help: 'How to get a key',
      helpSteps:
        '1. Sign in to Google AI Studio.\n2. Create an API key and copy it.\n3. Paste it here and tap Test.\n\nYou must be 18 or older. People at Google may read free-tier prompts, so keep personal information out of your brand and topics.',
      openPage: 'Open AI Studio',
      remove: 'Remove key',
      removeTitle: 'Remove your key?',
      removeMessage:
        'You can keep creating posts by copying prompts into your AI chat.',
      removed: 'Key removed',
      saveFailed: 'Couldn’t save the key to secure storage. Try again.',
      removeFailed: 'Couldn’t remove the key. Try again.',
    },
    reminder: {
      title: 'Daily reminder',
      time: 'Time',
      approximate: 'It can arrive up to about an hour late.',
      pickerTitle: 'Reminder time',
      pickerMessage: 'We’ll tell you the day’s topic at this time.',
      pickerFailed: 'Couldn’t open the time picker. Try again.',
      permissionDenied:
        'Notifications are off for HaruPost. Allow them in system settings, then turn the reminder on.',
      openSystemSettings: 'Open system settings',
      schedulingFailed: 'Couldn’t update the reminder.',
    },
  },
  deleteAll: {
    title: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'Your brand, topics, posts, API key and reminder will be removed from this phone. This can’t be undone.',
    confirm: 'Delete all',
    progress: 'Deleting…',
    done: 'All data deleted',
    failedTitle: 'Some data wasn’t deleted',
    failedMessage: 'Couldn’t delete: {{steps}}.',
    steps: {
      storage: 'brand, topics and posts',
      apiKey: 'API key',
      reminder: 'reminder',
      files: 'exported images',
    },
  },
  backup: {
    title: 'Back up and restore',
    description:
      'Your work lives only on this phone. Save a backup file to move to a new phone, or in case you lose this one.',
    lastBackup: 'Last backup: {{date}}',
    noBackup: 'No backup yet',
    storageAdvice:
      'Keep the file somewhere other than this phone, such as a cloud drive.',
    includedTitle: 'In the file',
    includedMessage: 'Your brand, brand blocks, topics, posts and settings',
    excludedTitle: 'Not in the file',
    excludedMessage: 'Your Gemini API key. Enter it again on a new phone.',
    save: 'Back up',
    restore: 'Restore',
    saved: 'Backup saved',
    restored: 'Backup restored',
    progress: {
      export: 'Backing up',
      read: 'Checking the file',
      restore: 'Restoring',
    },
    keepOpen: 'Keep the app open.',
    confirmTitle: 'Restore this backup?',
    confirmMessage:
      'It replaces the brand, topics, posts and settings on this phone. This can’t be undone.',
    confirm: 'Replace data',
    createdAt: 'Backed up on {{date}}',
    noBrand: 'No brand',
    topicCount: '{{count, number}} topics',
    topicCount_one: '1 topic',
    contentSetCount: '{{count, number}} posts',
    contentSetCount_one: '1 post',
    errors: {
      empty:
        'This file is empty. Choose another backup file. Nothing was changed.',
      foreign:
        'This isn’t a HaruPost backup. Choose the file named harupost-backup. Nothing was changed.',
      truncated:
        'This backup is cut off or damaged. Copy or download the file again. Nothing was changed.',
      wrongEncoding:
        'This backup was re-saved in a text encoding other than UTF-8. Choose the original file, or save it as UTF-8. Nothing was changed.',
      newerFormat:
        'This backup is from a newer version of HaruPost. Update the app first. Nothing was changed.',
      invalidData:
        'This backup has missing or altered entries. Choose an unedited copy. Nothing was changed.',
      tooLarge:
        'This file is over the limit of {{max}} MB. Nothing was changed.',
      fileUnreadable:
        'Couldn’t read the file. Download it to this phone and try again. Nothing was changed.',
      restoreFailed:
        'Couldn’t write the backup to this phone. Check your free storage. Nothing was changed.',
      dataTooLarge:
        'Your data is over the backup limit of {{max}} MB. Delete some old topics and try again.',
      dataUnreadable:
        'Some of your data couldn’t be loaded, so no backup was made. Try again.',
      saveFailed:
        'Couldn’t save the backup file. Check your free storage or choose another place.',
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    storageMessage:
      'There is no account and no server of ours. Your brand, topics, posts and key are stored on this phone, and we collect nothing.',
    aiTitle: 'What Gemini receives',
    aiMessage:
      'Only when you generate or test with your own key: the key and the prompt, which holds your brand and topic titles. Google’s terms apply.',
    deletionTitle: 'Deleting your data',
    deletionMessage:
      '“Delete all data” in Settings removes everything. Deleting the app does too, except that an iPhone keeps the API key until you reinstall, so remove the key first.',
    licenses: 'Open-source licenses',
  },
};
