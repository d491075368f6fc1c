export const generalMessages = {
  common: {
    appName: '하루포스트',
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    closeDialog: '대화상자 닫기',
    copy: '복사',
    delete: '삭제',
    discard: '버리기',
    dismiss: '안내 닫기',
    done: '완료',
    edit: '수정',
    hideKeyboard: '키보드 내리기',
    loading: '불러오는 중',
    next: '다음',
    number: '{{value, number}}',
    open: '열기',
    openSettingsFailed:
      '휴대폰 설정을 열지 못했어요. 설정 앱에서 직접 열어 주세요.',
    openUrlFailed:
      '페이지를 열지 못했어요. 브라우저에 이 주소를 입력해 주세요:',
    previous: '이전',
    retry: '다시 시도',
    save: '저장',
    share: '공유',
    today: '오늘',
    tomorrow: '내일',
    undo: '되돌리기',
  },
  dateFormats: {
    short: 'M월 d일',
    shortWithYear: 'yyyy년 M월 d일',
    shortWithWeekday: 'M월 d일 (EEE)',
    full: 'M월 d일 EEEE',
    month: 'yyyy년 M월',
    weekday: 'EEEE',
    weekdayInitial: 'EEEEE',
  },
  tabs: {
    Home: '홈',
    TopicBank: '주제함',
    Calendar: '캘린더',
    Settings: '설정',
  },
  validation: {
    required: '필수 항목이에요. 입력해 주세요.',
    tooShort: '{{min}}자 이상 입력해 주세요.',
    tooLong: '{{max, number}}자 이내로 줄여 주세요.',
    inputTooLong: '{{max, number}}자가 넘는 글은 넣을 수 없어요.',
  },
  unsaved: {
    title: '입력한 내용을 버릴까요?',
    message: '저장하지 않은 내용은 사라져요.',
    keepEditing: '계속 쓰기',
  },
  export: {
    copyFailed: '복사하지 못했어요. 다시 시도하거나 공유를 눌러 주세요.',
    shareFailed: '공유 창을 열지 못했어요. 다시 시도해 주세요.',
  },
  recovery: {
    title: '문제가 생겼어요',
    message: '화면을 열지 못했어요. 저장한 글은 그대로 있어요.',
    goHome: '홈으로 가기',
  },
  storage: {
    saveStatus: {
      saved: '저장됨',
      saving: '저장 중',
      failed: '저장 안 됨',
    },
    saveFailed:
      '방금 바꾼 내용을 아직 저장하지 못했어요. 앱을 닫지 말고 저장 공간을 확인해 주세요.',
    retrySave: '다시 저장',
    readFailed: '일부 데이터를 불러오지 못했어요. 지워진 건 아니니 안심하세요.',
    readOnlyTitle: '아직 불러오지 못했어요',
    readOnly: '불러오기 전에는 바꿀 수 없어요. 위의 ‘다시 시도’를 눌러 주세요.',
    corruptRecords:
      '손상된 항목 {{count, number}}개를 열지 못했어요. 원본은 따로 보관해 백업 파일에 함께 담아요.',
    recoveredTopicTitle: '복구한 글',
    contentTooLarge:
      '글이 너무 길어 저장할 수 없어요. 먼저 내용을 줄여 주세요.',
    contentUnreadableTitle: '글을 불러오지 못했어요',
    contentUnreadableMessage:
      '글은 휴대폰에 그대로 있어요. 다시 시도해 주세요.',
    contentMissingTitle: '열 수 있는 글이 없어요',
    contentMissingMessage: '뒤로 가서 주제를 고르면 새로 만들 수 있어요.',
    newerFormatTitle: '앱을 업데이트해 주세요',
    newerFormatMessage:
      '새 버전에서 저장한 데이터예요. 데이터는 그대로 있고, 업데이트하면 바로 열려요.',
  },
};
