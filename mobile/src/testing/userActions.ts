import { convertToLocalDate } from '@locumfolio/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Platform } from 'react-native';

const TAB_TRANSITION_MS = 80;

/** The tab navigator updates its state on a short timer after each transition. */
export function waitForTabTransition() {
  return act(() => delay(TAB_TRANSITION_MS));
}

/** Presses the last match, because a sheet's controls follow those of the screen beneath it. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
  if (role === 'tab') await waitForTabTransition();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the field's text. */
export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

async function pickValue(label: string, value: Date) {
  if (Platform.OS === 'android') await pressButton(label);
  const { onValueChange } =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : (await screen.findByLabelText(label)).props;
  await act(async () => onValueChange({}, value));
}

export function pickDate(label: string, date: string) {
  return pickValue(label, convertToLocalDate(date));
}

export function pickTime(label: string, time: string) {
  return pickValue(label, new Date(`2001-01-01T${time}`));
}
