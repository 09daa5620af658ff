import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it("passes on the text of the page's message", () => {
  const onMessage = jest.fn();
  render(<HtmlView html="" label="a.pdf" onError={jest.fn()} onMessage={onMessage} />);

  fireEvent(screen.root, 'message', { nativeEvent: { data: 'load' } });

  expect(onMessage).toHaveBeenCalledWith('load');
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  render(<HtmlView html="" label="a.pdf" onError={jest.fn()} onMessage={jest.fn()} />);

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
