import type { Network } from '@/lib/services/network';

import type { OptionsStore } from './options';

export function createFakeNetwork(options: OptionsStore): Network {
  return {
    isOnline: async () => options.get().isOnline,
    subscribe: (listener) =>
      options.subscribe((previousOptions) => {
        const { isOnline } = options.get();
        if (isOnline !== previousOptions.isOnline) listener(isOnline);
      }),
  };
}
