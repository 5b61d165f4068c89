// Jest lays nothing out, so these look for what a browser draws well and a phone does not.
import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@wingline/design';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { app, QUESTION } from './driver';
import { MessageBubble } from '../../src/components/chat/ChatBubbles';
import { onAndroid } from './fakes/disk';

jest.useFakeTimers();

const styleOf = node => StyleSheet.flatten(node.props?.style) ?? {};
const within = node => [node, ...(node.children ?? []).flatMap(within)];

test('nothing in a wrapping row both grows and shrinks, which stops Yoga wrapping it', async () => {
  await app.openHome();
  await app.openScenes();
  const wrapped = within(screen.toJSON())
    .filter(node => styleOf(node).flexWrap === 'wrap')
    .flatMap(row => row.children.map(styleOf));

  expect(wrapped).not.toEqual([]);
  expect(wrapped.filter(style => style.flexGrow && style.flexShrink)).toEqual([]);
});

test('the keyboard scrolls a practice to its last message, not to empty space', async () => {
  await app.openHome();
  await app.startPractice();
  const chat = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(StyleSheet.flatten(chat.props.contentContainerStyle)?.flexGrow).toBeUndefined();

  chat.instance.scrollToEnd.mockClear();
  const { calls } = KeyboardEvents.addListener.mock;
  const [, onShown] = calls.findLast(([event]) => event === 'keyboardDidShow');
  onShown();
  expect(chat.instance.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a message that may be cut short is not selectable on Android, to keep its ellipsis', () => {
  render(<MessageBubble message={{ sender: 'them', text: QUESTION }} mostLines={2} />, {
    wrapper: ThemeProvider,
  });
  expect(screen.getByText(QUESTION)).toHaveProp('selectable', !onAndroid);
});
