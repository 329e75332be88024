import { render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { RequestFailure } from '@/services/http';
import { createPhone } from '../support/phone';

const APPLE = Platform.OS === 'ios';

test('a screen that opens from a sheet fills the window, and any other is pushed', async () => {
  const phone = await createPhone();
  await phone.launch('/me');
  for (const href of ['/credits', '/incident/1', '/sign-in']) await act(async () => router.push(href));
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.stackPresentation)).toEqual([
    'push',
    'push',
    'transparentModal',
    // On Android every modal fills the window.
    APPLE ? 'fullScreenModal' : 'modal',
  ]);
});

test('a screen reader is told of a failure', async () => {
  const phone = await createPhone();
  await phone.launch('/sign-in');
  await phone.setOnline(false);
  fireEvent.changeText(screen.getByPlaceholderText('name@example.jp'), 'parent@example.jp');
  fireEvent(screen.getByPlaceholderText('name@example.jp'), 'submitEditing');
  const failure = await screen.findByText(/connection/i);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(failure.props.children);
});

test('a form makes room for the keyboard, and takes all of it back', async () => {
  const keyboard = (change, screenY) =>
    act(async () =>
      DeviceEventEmitter.emit(`keyboard${APPLE ? 'Will' : 'Did'}${change}`, { endCoordinates: { screenY } }),
    );
  const form = render(<AboveKeyboard testID="form" />).getByTestId('form');
  await act(() => form.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }));

  await keyboard('Show', 500);
  expect(form).toHaveStyle({ paddingBottom: 300 });
  await keyboard('Hide', 728);
  expect(form).toHaveStyle({ paddingBottom: 0 });
});

test.each([
  ['timeout', 'timeout'],
  ['Failed to connect to machiakari.test', 'unreachable'],
])('the network error "%s" of Android counts as %s', (responseText, kind) => {
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, { responseText });
  expect(new RequestFailure(error).kind).toBe(kind);
});
