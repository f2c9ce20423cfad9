import NetInfo from '@react-native-community/netinfo';
import uuid from 'react-native-uuid';
import { connectOverHttp } from '../api/client';
import { device } from './device';
import type { Platform } from './types';

export const platform: Platform = {
  ...device,
  connect: connectOverHttp,
  watchNetwork(address, listener) {
    // Left alone, NetInfo pings a Google host. It must be told before it has a listener.
    NetInfo.configure({
      reachabilityUrl: `${address}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async ({ status }) => status === 204,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) listener(false);
      else if (isInternetReachable !== null) listener(isInternetReachable);
    });
  },
  now: () => new Date(),
  newId: () => uuid.v4(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
