import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

function collectOnlineStates(netInfoStates) {
  const onlineStates = [];
  createNetworkMonitor('https://api.example.com').subscribe(state => onlineStates.push(state));
  const [netInfoListener] = NetInfo.addEventListener.mock.calls[0];
  netInfoStates.forEach(state => netInfoListener(state));
  return onlineStates;
}

it('probes the API instead of a third party', () => {
  createNetworkMonitor('https://api.example.com');

  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    'https://api.example.com/health/live'
  );
});

it.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected=%s and isInternetReachable=%s to isOnline=%s',
  (isConnected, isInternetReachable, expected) => {
    expect(collectOnlineStates([{ isConnected, isInternetReachable }])).toEqual([expected]);
  }
);

it('reports nothing when only the connection type changes', () => {
  const online = { isConnected: true, isInternetReachable: true };

  const onlineStates = collectOnlineStates([
    { ...online, type: 'wifi' },
    { ...online, type: 'cellular' },
  ]);

  expect(onlineStates).toEqual([true]);
});
