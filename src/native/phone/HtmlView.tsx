import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../mediaServices';

export function HtmlView({ html, label, onMessage, onError }: HtmlViewProps) {
  return (
    <WebView
      allowsLinkPreview={false}
      aria-label={label}
      // Without a disk cache, no page of a customer's document outlives the session.
      cacheEnabled={false}
      incognito
      onContentProcessDidTerminate={onError}
      onError={onError}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onError}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The library hands any URL outside this list to the system browser, without the check above.
      originWhitelist={['*']}
      source={{ html }}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
