import type { Tabs } from '../../services/device';

const channel = new BroadcastChannel('sunrafter');

export const tabs: Tabs = {
  exclusive: async (name, work) => await navigator.locks.request(name, work),
  announce: (keys) => channel.postMessage(keys),
  onAnnounce(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
