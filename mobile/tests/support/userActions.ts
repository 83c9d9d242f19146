import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openMessageMenu(messageText: string | RegExp) {
  await fireEventAsync(await screen.findByText(messageText), 'longPress');
}

export async function typeMessage(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Message'), text);
}

export async function submitMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

/** The mocked ScrollView emits no scroll event of its own, not even after `scrollTo`. */
export async function scrollList(testId: string, offset: number) {
  const layoutMeasurement = { width: 390, height: 844 };
  const contentSize = { width: 390, height: offset + layoutMeasurement.height };
  await fireEventAsync.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement },
  });
}
