import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from 'services/network';

// `isInternetReachable` is left aside: it comes from asking Google, which mainland China cannot reach.
const isOnline = ({ isConnected }: NetInfoState): boolean =>
  isConnected !== false;

export function createPhoneNetwork(): Network {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // The state that NetInfo keeps goes stale while an iOS app is in the background.
    isOnline: async () => isOnline(await NetInfo.refresh()),

    // NetInfo calls a new listener at once, and again at each refresh.
    onChange(listener) {
      let known: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const before = known;
        known = isOnline(state);
        if (before !== undefined && before !== known) listener(known);
      });
    },
  };
}
