import type { Sharing } from '../../services/Services';

export const sharing: Sharing = {
  shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
