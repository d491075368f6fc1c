export const writingMessages = {
  create: {
    title: '콘텐츠 만들기',
    topic: '주제',
    openDraft: '초안 열기',
    draftCaption: '쓰던 글을 이어서 다듬어요.',
    writeMyself: '직접 쓸게요',
    profileUnreadable:
      '브랜드를 불러오지 못해 프롬프트를 만들 수 없어요. 답변을 붙여 넣거나 직접 쓸 수는 있어요.',
    replaceTitle: '초안을 새로 쓸까요?',
    replaceMessage:
      '지금 초안이 새 답변으로 바뀌어요. 바뀐 직후에는 되돌릴 수 있어요.',
    generateAgain: '새로 쓰기',
    blogTitle: '블로그 글',
    blogCaption: '우리 가게 말투로 읽기 쉽게',
    blogWithBlocks: '브랜드 문구 {{count}}개를 넣어서',
    cardsTitle: '카드뉴스 6장',
    cardsCaption: '표지, 핵심 네 가지, 마무리',
    threadTitle: '스레드 글',
    threadCaption: '500자 이내로 짧게',
    dataNotice: '브랜드 정보와 이 주제를 내 API 키로 Google Gemini에 보내요.',
  },
  prompt: {
    title: '프롬프트를 복사해 AI 채팅에 보내세요',
    showAll: '전체 보기',
    showLess: '접기',
    copied: '복사했어요. AI 채팅에 붙여 넣어 주세요.',
  },
  paste: {
    title: '받은 답변을 통째로 붙여 넣으세요',
    description:
      '카드 6장을 한 번에 채워요. 비어 있는 블로그와 스레드 글도 함께 채워요.',
    fieldLabel: 'AI 답변',
    placeholder: '여기에 답변을 붙여 넣어 주세요',
    fromClipboard: '복사한 답변 붙여넣기',
    clear: '내용 지우기',
    submit: '이 답변 사용하기',
    useAsBlog: '블로그 글로 쓰기',
    conflictTitle: '이미 쓴 글도 바꿀까요?',
    conflictMessage: '이 답변을 모두 적용하면 블로그나 스레드 글도 바뀌어요.',
    cardsOnly: '카드만 바꾸기',
    replaceAll: '모두 바꾸기',
    errors: {
      empty: '붙여 넣을 내용이 없어요. AI 채팅에서 답변을 먼저 복사해 주세요.',
      promptPasted:
        '답변이 아니라 프롬프트예요. AI 채팅에 보낸 뒤 받은 답변을 복사해 주세요.',
      noMarkers:
        '[BLOG], [CARD1] 같은 표시가 없어 글을 나눌 수 없어요. 답변 전체를 다시 복사해 주세요.',
      noTopics: '주제를 찾지 못했어요. 한 줄에 하나씩 붙여 넣어 주세요.',
      contentAnswer:
        '주제 목록이 아니라 완성된 글이에요. 콘텐츠 만들기 화면에 붙여 넣어 주세요.',
      clipboardFailed:
        '복사한 내용을 읽지 못했어요. 아래 칸을 길게 눌러 붙여 넣어 주세요.',
    },
  },
  generation: {
    generate: 'Gemini로 만들기',
    useGemini: 'Gemini 사용',
    usePromptMode: 'AI 채팅 사용',
    continueInPromptMode: 'AI 채팅으로 만들기',
    openSettings: '설정 열기',
    running: 'Gemini가 쓰고 있어요…',
    runningHint: '길면 1분쯤 걸려요. 다른 화면으로 가도 답변은 저장돼요.',
    postsReady: 'Gemini 답변이 도착했어요',
    topicsFailed: 'Gemini가 주제를 추천하지 못했어요',
    postsFailed: 'Gemini가 글을 쓰지 못했어요',
    topicsReady: '추천 주제가 도착했어요',
    errors: {
      keyRejected: {
        title: '사용할 수 없는 API 키예요',
        message: '키를 다시 붙여 넣거나 새로 발급받아 주세요.',
      },
      quotaReached: {
        title: '사용 한도를 다 썼어요',
        message: '지금은 이 키로 더 만들 수 없어요. 나중에 다시 시도해 주세요.',
      },
      noConnection: {
        title: '연결할 수 없어요',
        message:
          'Gemini가 응답하지 않아요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
      },
      interrupted: {
        title: '요청이 중간에 끊겼어요',
        message:
          '다른 앱을 쓰는 동안 연결이 끊겼어요. 앱을 열어 둔 채 다시 시도해 주세요.',
      },
      regionUnsupported: {
        title: 'Gemini를 쓸 수 없어요',
        message: '이 키나 지역에서는 Gemini를 지원하지 않아요.',
      },
      contentFiltered: {
        title: 'Gemini가 답할 수 없는 내용이에요',
        message: '주제를 다른 표현으로 바꿔 보세요.',
      },
      serviceUnavailable: {
        title: 'Gemini가 답하지 못했어요',
        message: '잠시 후 다시 시도해 주세요.',
      },
      keyUnreadable: {
        title: 'API 키를 다시 입력해 주세요',
        message: '휴대폰의 보안 저장소에서 키를 읽지 못했어요.',
      },
      noTopics: {
        title: '답변에 주제가 없어요',
        message: '다시 시도하거나 키워드를 바꿔 보세요.',
      },
    },
  },
  result: {
    blog: '블로그',
    cards: '카드',
    thread: '스레드',
    accuracyWarning: 'AI 글은 틀릴 수 있으니 확인하고 올려 주세요.',
    editorLabels: {
      blog: '블로그 글',
      thread: '스레드 글',
    },
    placeholders: {
      blog: '블로그 글을 써 보세요.',
      thread: '짧은 글을 써 보세요.',
    },
    copyTitle: '제목 복사',
    copied: {
      title: '제목을 복사했어요',
      blog: '블로그 글을 복사했어요',
      thread: '스레드 글을 복사했어요',
    },
    characterCount: '{{count, number}}자',
    threadTooLong: '스레드에 올리기엔 길어요',
    pasteWholeAnswer: '답변 붙여넣기',
    answerApplied: '새 답변으로 바꿨어요.',
    missingCards: '{{cardIndexes}}번 카드를 찾지 못했어요',
    missingSections: {
      blog: '블로그 글을 찾지 못했어요',
      thread: '스레드 글을 찾지 못했어요',
    },
    truncated:
      'Gemini 답변이 중간에 끊겼을 수 있어요. 글의 끝부분을 확인해 주세요.',
    pendingAnswer:
      '글을 고치는 동안 Gemini 답변이 도착했어요. 쓰던 글은 그대로 두었어요.',
    usePendingAnswer: '새 답변으로 바꾸기',
    keepMyText: '내 글 그대로 두기',
  },
  cards: {
    name: '{{cardIndex}}번 카드',
    editorTitle: '카드 {{cardIndex}} / {{cardCount}}',
    empty: '비어 있음',
    allEmpty:
      '카드가 모두 비어 있어요. 카드를 눌러 쓰거나 답변을 붙여 넣어 주세요.',
    makeImages: '이미지 만들기',
    fields: {
      title: '제목',
      body: '본문',
      endingBlockText: '마무리 문구',
    },
    endingHint: '본문 아래 상자에 들어가요. 여기서 고치면 이 카드만 바뀌어요.',
    shortenField: '읽기 좋게 {{max}}자 이내로 줄여 주세요.',
    truncated: '글이 넘쳐서 이미지에서 잘려요. 글이나 줄바꿈을 줄여 주세요.',
    warningLabels: {
      truncated: '글 잘림',
      overLimit: '글자 수 초과',
    },
  },
  preview: {
    title: '카드 이미지',
    progress: '이미지를 만들고 있어요 ({{cardIndex}}/{{cardCount}})',
    done: '이미지 {{count}}장을 만들었어요.',
    failed:
      '이미지를 만들지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    skipped: '비어 있는 {{cardIndexes}}번 카드는 건너뛰었어요.',
    truncated: '{{cardIndexes}}번째 이미지는 글이 잘렸어요.',
    saveToGallery: '갤러리에 저장',
    savedToGallery: '갤러리에 {{count}}장을 저장했어요',
    galleryDenied: '이미지를 저장하려면 저장 공간 권한을 허용해 주세요.',
    galleryFailed:
      '이미지를 모두 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  claims: {
    count: '확인할 표현 {{count}}개',
    title: '확인할 표현',
    message:
      '근거가 필요할 수 있는 표현이에요. 누르면 바로 고칠 수 있어요. 놓친 표현이 있을 수 있으니 직접 한 번 더 읽어 보세요.',
  },
};
