import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DateTimeInput } from '@vanclerk/app/src/services/device/phone/DateTimeInput';
import { OverlayProvider } from '@vanclerk/app/src/shared/components';
import { i18n } from '@vanclerk/core';
import { I18nextProvider } from 'react-i18next';
import { NativeModules, Platform } from 'react-native';

const events = { onChange: jest.fn(), onFocus: jest.fn(), onBlur: jest.fn() };
const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

function show(mode: 'date' | 'time', value: string | null) {
  render(
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>
        <DateTimeInput {...events} mode={mode} label="Start" value={value} locale="en-GB">
          {null}
        </DateTimeInput>
      </OverlayProvider>
    </I18nextProvider>,
  );
}

// Each opens the picker, chooses a date or leaves with none, and gives the date that was offered.

async function chooseInSheet(choice: Date | null) {
  await press('Start');
  const { value, onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  if (choice) act(() => onValueChange({}, choice));
  await press(choice ? 'Done' : 'Close');
  return value;
}

async function chooseInDialog(choice: Date | null) {
  let offered;
  const answerWith = (action: string) => async (options: { value: number }) => {
    offered = new Date(options.value);
    return choice ? { action, timestamp: choice.getTime() } : { action: 'dismissedAction' };
  };
  NativeModules.RNCDatePicker.open.mockImplementation(answerWith('dateSetAction'));
  NativeModules.RNCTimePicker.open.mockImplementation(answerWith('timeSetAction'));
  await press('Start');
  return offered;
}

const choose = Platform.OS === 'ios' ? chooseInSheet : chooseInDialog;

beforeEach(() => jest.clearAllMocks());

it.each([0, 23])('gives the day on the calendar, also at %i o’clock', async hour => {
  show('date', '2026-03-29');
  const offered = await choose(new Date(2026, 11, 31, hour, 30));
  expect(offered.toDateString()).toBe('Sun Mar 29 2026');
  expect(events.onChange.mock.calls).toEqual([['2026-12-31']]);
});

it('gives the time on a 24-hour clock', async () => {
  show('time', '02:30');
  const offered = await choose(new Date(2026, 0, 15, 17, 5));
  expect(offered.toTimeString()).toMatch(/^02:30/);
  expect(events.onChange.mock.calls).toEqual([['17:05']]);
});

it('leaves an empty field empty when it is closed', async () => {
  show('date', null);
  await choose(null);
  expect(events.onChange).not.toHaveBeenCalled();
  expect(events.onBlur).toHaveBeenCalledTimes(1);
});

it('tells a screen reader its value', () => {
  show('date', '2026-03-29');
  expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: '29 March 2026' });
});
