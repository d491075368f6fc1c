export const writingMessages = {
  create: {
    title: 'Create',
    topic: 'Topic',
    openDraft: 'Open draft',
    draftCaption: 'Continue where you left off.',
    writeMyself: 'Write it myself',
    profileUnreadable:
      'The prompt needs your brand, which hasn’t loaded. You can still paste an answer or write.',
    replaceTitle: 'Replace your draft?',
    replaceMessage:
      'The new answer replaces the current text. You can undo that right afterwards.',
    generateAgain: 'Generate again',
    blogTitle: 'Blog post',
    blogCaption: 'Short paragraphs in your tone',
    blogWithBlocks: 'With {{count}} of your brand blocks',
    cardsTitle: 'Six cards',
    cardsCaption: 'A hook, four points and one action',
    threadTitle: 'Thread post',
    threadCaption: 'Up to 500 characters',
    dataNotice:
      'Your brand and this topic are sent to Google Gemini with your key.',
  },
  prompt: {
    title: 'Copy this prompt into your AI chat',
    showAll: 'Show all',
    showLess: 'Show less',
    copied: 'Prompt copied. Paste it into your AI chat.',
  },
  paste: {
    title: 'Paste the whole answer',
    description:
      'The answer fills all six cards, and the blog and thread if they are empty.',
    fieldLabel: 'AI answer',
    placeholder: 'The answer goes here',
    fromClipboard: 'Paste from clipboard',
    clear: 'Clear the box',
    submit: 'Use this answer',
    useAsBlog: 'Use it as the blog text',
    conflictTitle: 'Replace the text you have?',
    conflictMessage: 'This answer would also change your blog or thread post.',
    cardsOnly: 'Cards only',
    replaceAll: 'Replace all',
    errors: {
      empty:
        'There is nothing to paste. Copy the answer in your AI chat first.',
      promptPasted:
        'That is the prompt itself. Send it to your AI chat, then copy the answer you get.',
      noMarkers:
        'This text has no markers such as [BLOG] or [CARD1], so it can’t be split. Copy the whole answer and try again.',
      noTopics: 'No topics were found in this text. Paste one topic per line.',
      contentAnswer:
        'This is a finished post, not a list of topics. Paste it on the topic’s Create screen.',
      clipboardFailed:
        'Couldn’t read the clipboard. Press and hold the box below to paste.',
    },
  },
  generation: {
    generate: 'Generate',
    useGemini: 'Use Gemini',
    usePromptMode: 'Prompt mode',
    continueInPromptMode: 'Use prompt mode',
    openSettings: 'Open Settings',
    running: 'Gemini is writing…',
    runningHint:
      'This can take up to a minute. If you leave this screen, the answer is still saved.',
    postsReady: 'Gemini’s answer is ready',
    topicsFailed: 'Gemini didn’t suggest topics',
    postsFailed: 'Gemini didn’t write your posts',
    topicsReady: 'Your topics are ready to choose',
    errors: {
      keyRejected: {
        title: 'Key rejected',
        message:
          'Google didn’t accept this key. Paste it again, or create a new one.',
      },
      quotaReached: {
        title: 'Quota reached',
        message: 'This key has used its allowance for now. Try again later.',
      },
      noConnection: {
        title: 'No connection',
        message:
          'Gemini couldn’t be reached in time. Check your connection and try again.',
      },
      interrupted: {
        title: 'Request interrupted',
        message:
          'The connection dropped while you were in another app. Try again with HaruPost open.',
      },
      regionUnsupported: {
        title: 'Gemini isn’t available',
        message: 'Gemini is not available for this key or region.',
      },
      contentFiltered: {
        title: 'Gemini declined this request',
        message: 'Try rewording the topic.',
      },
      serviceUnavailable: {
        title: 'Gemini could not answer',
        message: 'Try again in a moment.',
      },
      keyUnreadable: {
        title: 'Enter your key again',
        message:
          'The saved key couldn’t be read from this phone’s secure storage.',
      },
      noTopics: {
        title: 'No topics in the answer',
        message: 'Try again, or change the theme.',
      },
    },
  },
  result: {
    blog: 'Blog',
    cards: 'Cards',
    thread: 'Thread',
    accuracyWarning: 'AI text can be wrong. Check it before you post.',
    editorLabels: {
      blog: 'Blog post',
      thread: 'Thread post',
    },
    placeholders: {
      blog: 'Write your blog post here.',
      thread: 'Write a short post here.',
    },
    copyTitle: 'Copy title',
    copied: {
      title: 'Title copied',
      blog: 'Blog post copied',
      thread: 'Thread post copied',
    },
    characterCount: '{{count, number}} characters',
    characterCount_one: '1 character',
    threadTooLong: 'Too long for Threads',
    pasteWholeAnswer: 'Paste whole answer',
    answerApplied: 'The answer replaced your text.',
    missingCards: 'Cards {{cardIndexes}} not found',
    missingCards_one: 'Card {{cardIndexes}} not found',
    missingSections: {
      blog: 'Blog not found',
      thread: 'Thread not found',
    },
    truncated: 'Gemini’s answer may be cut off. Check the end of each post.',
    pendingAnswer:
      'Gemini answered while you were editing. Your text hasn’t changed.',
    usePendingAnswer: 'Use the new answer',
    keepMyText: 'Keep my text',
  },
  cards: {
    name: 'Card {{cardIndex}}',
    editorTitle: 'Card {{cardIndex}} of {{cardCount}}',
    empty: 'Empty',
    allEmpty:
      'All six cards are empty. Tap one to write it, or paste an answer.',
    makeImages: 'Make images',
    fields: {
      title: 'Title',
      body: 'Body',
      endingBlockText: 'Ending block',
    },
    endingHint: 'Shown in its own box. Editing it changes this card only.',
    shortenField: 'Shorten this to {{max}} characters or fewer.',
    truncated:
      'Some text doesn’t fit and is cut off on the image. Shorten it or remove line breaks.',
    warningLabels: {
      truncated: 'Text cut',
      overLimit: 'Too long',
    },
  },
  preview: {
    title: 'Card images',
    progress: 'Making image {{cardIndex}} of {{cardCount}}…',
    done: '{{count}} images are ready.',
    done_one: '1 image is ready.',
    failed: 'Couldn’t make the images. Check your free storage and try again.',
    skipped: 'Empty cards were skipped: {{cardIndexes}}',
    truncated: 'Text is cut off on these images: {{cardIndexes}}',
    saveToGallery: 'Save to gallery',
    savedToGallery: '{{count}} images saved to your gallery',
    savedToGallery_one: '1 image saved to your gallery',
    galleryDenied: 'Allow storage access to save images.',
    galleryFailed:
      'Couldn’t save every image. Check your free storage and try again.',
  },
  claims: {
    count: '{{count}} phrases to check',
    count_one: '1 phrase to check',
    title: 'Phrases to check',
    message:
      'These may need evidence. Tap one to edit it. The check can miss things, so read your post too.',
  },
};
