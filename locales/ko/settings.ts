export const settingsMessages = {
  reminder: {
    title: '오늘 올릴 주제',
    emptyBankBody: '주제함이 비어 있어요. 새 주제를 채워 보세요.',
    genericBody: '하루포스트에서 오늘의 주제를 확인해 보세요.',
    channelName: '매일 알림',
  },
  settings: {
    noBrand: '아직 등록하지 않았어요',
    cardStyle: '카드 스타일',
    cardThemes: {
      '0': '블루',
      '1': '크림',
      '2': '그린',
      '3': '블랙',
    },
    apiKey: {
      title: 'Gemini API 키',
      placeholder: '키를 붙여 넣어 주세요',
      test: '테스트',
      saved: '저장됨',
      works: '사용 가능',
      invalid:
        '키에는 한글이나 띄어쓰기가 들어가지 않아요. 다시 복사해 주세요.',
      notice:
        '키가 없어도 쓸 수 있고, 키를 넣으면 앱에서 바로 글을 만들어요. 요금은 Google이 키 소유자에게 청구해요. 프롬프트는 Google에 전송되고, 무료 등급에서는 제품 개선에 쓰일 수 있어요.',
      help: '키 발급 방법',
      helpSteps:
        '1. Google AI Studio에 로그인해요.\n2. API 키를 만들고 복사해요.\n3. 여기에 붙여 넣고 ‘테스트’를 눌러요.\n\n만 18세 이상만 쓸 수 있어요. 무료 등급의 프롬프트는 Google 검토자가 읽을 수 있으니 브랜드와 주제에 개인정보는 넣지 마세요.',
      openPage: 'AI Studio 열기',
      remove: '키 삭제',
      removeTitle: '키를 삭제할까요?',
      removeMessage:
        '키가 없어도 프롬프트를 AI 채팅에 붙여 넣어 계속 만들 수 있어요.',
      removed: '키를 삭제했어요',
      saveFailed: '보안 저장소에 키를 저장하지 못했어요. 다시 시도해 주세요.',
      removeFailed: '키를 삭제하지 못했어요. 다시 시도해 주세요.',
    },
    reminder: {
      title: '매일 알림',
      time: '알림 시간',
      approximate: '1시간쯤 늦게 올 수도 있어요.',
      pickerTitle: '알림 시간',
      pickerMessage: '매일 이 시간에 오늘의 주제를 알려 드려요.',
      pickerFailed: '시간 선택 창을 열지 못했어요. 다시 시도해 주세요.',
      permissionDenied:
        '하루포스트 알림이 꺼져 있어요. 휴대폰 설정에서 허용한 뒤 다시 켜 주세요.',
      openSystemSettings: '휴대폰 설정 열기',
      schedulingFailed: '알림을 설정하지 못했어요.',
    },
  },
  deleteAll: {
    title: '모든 데이터 삭제',
    confirmTitle: '모든 데이터를 삭제할까요?',
    confirmMessage:
      '브랜드, 주제, 글, API 키, 알림이 이 휴대폰에서 모두 지워져요. 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    progress: '삭제하고 있어요…',
    done: '모든 데이터를 삭제했어요',
    failedTitle: '일부를 삭제하지 못했어요',
    failedMessage: '삭제하지 못한 항목: {{steps}}',
    steps: {
      storage: '브랜드·주제·글',
      apiKey: 'API 키',
      reminder: '알림',
      files: '만든 이미지',
    },
  },
  backup: {
    title: '백업과 복원',
    description:
      '글은 이 휴대폰에만 있어요. 휴대폰을 바꾸거나 잃어버릴 때를 대비해 백업 파일을 만들어 두세요.',
    lastBackup: '마지막 백업: {{date}}',
    noBackup: '아직 백업하지 않았어요',
    storageAdvice: '파일은 클라우드처럼 휴대폰 밖에 보관해 주세요.',
    includedTitle: '백업에 들어가요',
    includedMessage: '브랜드, 브랜드 문구, 주제, 글, 설정',
    excludedTitle: '백업에 들어가지 않아요',
    excludedMessage: 'Gemini API 키는 새 휴대폰에서 다시 입력해 주세요.',
    save: '백업하기',
    restore: '복원하기',
    saved: '백업 파일을 저장했어요',
    restored: '백업을 복원했어요',
    progress: {
      export: '백업하고 있어요',
      read: '파일을 확인하고 있어요',
      restore: '복원하고 있어요',
    },
    keepOpen: '앱을 닫지 말고 기다려 주세요.',
    confirmTitle: '이 백업으로 복원할까요?',
    confirmMessage:
      '이 휴대폰의 브랜드, 주제, 글, 설정이 백업 내용으로 바뀌어요. 되돌릴 수 없어요.',
    confirm: '복원하기',
    createdAt: '{{date}}에 백업',
    noBrand: '브랜드 없음',
    topicCount: '주제 {{count, number}}개',
    contentSetCount: '글 {{count, number}}편',
    errors: {
      empty:
        '빈 파일이에요. 다른 백업 파일을 골라 주세요. 기존 데이터는 그대로예요.',
      foreign:
        '하루포스트 백업 파일이 아니에요. 이름이 harupost-backup으로 시작하는 파일을 골라 주세요. 기존 데이터는 그대로예요.',
      truncated:
        '백업 파일이 중간에 잘렸거나 손상됐어요. 파일을 다시 받아 주세요. 기존 데이터는 그대로예요.',
      wrongEncoding:
        'UTF-8이 아닌 인코딩으로 다시 저장된 백업이에요. 원본 파일을 고르거나 UTF-8로 저장해 주세요. 기존 데이터는 그대로예요.',
      newerFormat:
        '새 버전에서 만든 백업이에요. 앱을 먼저 업데이트해 주세요. 기존 데이터는 그대로예요.',
      invalidData:
        '백업 내용 중 빠지거나 바뀐 부분이 있어요. 수정하지 않은 파일을 골라 주세요. 기존 데이터는 그대로예요.',
      tooLarge:
        '{{max}}MB가 넘는 파일은 복원할 수 없어요. 기존 데이터는 그대로예요.',
      fileUnreadable:
        '파일을 읽지 못했어요. 휴대폰에 내려받은 뒤 다시 시도해 주세요. 기존 데이터는 그대로예요.',
      restoreFailed:
        '복원하지 못했어요. 저장 공간을 확인해 주세요. 기존 데이터는 그대로예요.',
      dataTooLarge:
        '데이터가 {{max}}MB를 넘어 백업할 수 없어요. 오래된 주제를 정리한 뒤 다시 시도해 주세요.',
      dataUnreadable:
        '일부 데이터를 불러오지 못해 백업하지 않았어요. 다시 시도해 주세요.',
      saveFailed:
        '백업 파일을 저장하지 못했어요. 저장 공간을 확인하거나 다른 위치를 골라 주세요.',
    },
  },
  about: {
    title: '앱 정보',
    version: '버전 {{version}}',
    privacy: '개인정보',
    storageMessage:
      '계정도, 하루포스트 서버도 없어요. 브랜드, 주제, 글, 키는 이 휴대폰에만 저장되고 저희는 아무것도 수집하지 않아요.',
    aiTitle: 'Gemini에 보내는 정보',
    aiMessage:
      '내 키로 글을 만들거나 테스트할 때만 키와 프롬프트(브랜드 정보, 주제 제목)를 Google에 보내요. Google 약관이 적용돼요.',
    deletionTitle: '데이터 삭제',
    deletionMessage:
      '설정의 ‘모든 데이터 삭제’로 전부 지울 수 있어요. 앱을 지워도 삭제되지만, iPhone에는 다시 설치할 때까지 API 키가 남으니 키를 먼저 삭제해 주세요.',
    licenses: '오픈소스 라이선스',
  },
};
