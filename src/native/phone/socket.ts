/** React Native's WebSocket takes a third argument that the DOM's type declaration lacks. */
type PhoneWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> }
) => WebSocket;

export function openSocket(url: string, accessToken: string): WebSocket {
  const PhoneWebSocket: PhoneWebSocketConstructor = WebSocket;
  return new PhoneWebSocket(url, undefined, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}
