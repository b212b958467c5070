import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check sends requests to Google. The sync engine's own requests establish reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const addNetworkListener = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
