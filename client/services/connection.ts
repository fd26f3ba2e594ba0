import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address. Without that, only `isConnected` can be trusted.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === false;
}

/** Calls `listener` each time that a lost connection comes back. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
}
