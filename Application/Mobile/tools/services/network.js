import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // The default reachability probe contacts a Google host; the app contacts only its relay.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, when a request is still worth attempting.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
};
