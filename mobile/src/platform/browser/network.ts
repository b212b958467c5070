const NETWORK_EVENTS = ['online', 'offline'];

/** NetInfo is not used here: it ignores these events in browsers that have `navigator.connection`. */
export function addNetworkListener(listener: () => void): () => void {
  for (const event of NETWORK_EVENTS) window.addEventListener(event, listener);
  return () => {
    for (const event of NETWORK_EVENTS) window.removeEventListener(event, listener);
  };
}
