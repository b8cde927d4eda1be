import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './web-view';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const CHECKOUT_SOURCE = { uri: 'https://homeward.example/checkout/token' };

it.each([
  [CHECKOUT_SOURCE, 'https://homeward.example/checkout/token?done', true],
  [CHECKOUT_SOURCE, 'https://homeward.example.other.example/', false],
  [CHECKOUT_SOURCE, 'tel:110', false],
  [{ html: '' }, 'about:blank', true],
  [{ html: '' }, 'https://homeward.example/', false],
])('with the source %j, answers a navigation to %s with %s', async (source, url, isAllowed) => {
  await render(<NativeWebView source={source} />);

  const { onShouldStartLoadWithRequest } = WebView.mock.lastCall[0];

  expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
