import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/createFakeServices';
import {renderTab} from '../support/planningActions';
import {getButton, getControlNames} from '../support/queries';
import {createReadyTopics, createSettings, PROFILE} from '../support/records';
import {renderApp} from '../support/renderApp';
import {changeAppState, setUpScreenTests} from '../support/systemEvents';

const KOREAN_DATA = {
  profile: {...PROFILE, name: '모퉁이 커피'},
  topics: createReadyTopics('라테 아트', '원두 이야기'),
};

setUpScreenTests();

test.each(['홈', '주제함', '캘린더', '설정'])(
  'the %s tab shows no English text or message key',
  async tabName => {
    await renderTab(tabName, {
      services: createFakeServices({getLanguage: () => 'ko'}),
      data: KOREAN_DATA,
    });

    const englishTexts = screen
      .queryAllByText(/[a-z]{3}/)
      .map(({children}) => children.join(''))
      .filter(text => !/[가-힣]/.test(text));

    expect(englishTexts).toEqual([]);
  },
);

test('Home shows the date and the action in Korean', async () => {
  await renderApp({
    services: createFakeServices({getLanguage: () => 'ko'}),
    data: KOREAN_DATA,
  });

  expect(screen.getByText('3월 10일 수요일')).toBeOnTheScreen();
  expect(getButton('콘텐츠 만들기')).toBeOnTheScreen();
});

test('the screens and the reminder follow a change of the phone’s language', async () => {
  const services = await renderApp({
    data: {settings: createSettings({reminderEnabled: true})},
  });
  services.getLanguage = () => 'ko';

  await changeAppState('active');

  expect(getControlNames('tab')).toEqual(['홈', '주제함', '캘린더', '설정']);
  expect(services.reminder.scheduledReminders[0].title).toMatch(/[가-힣]/);
});
