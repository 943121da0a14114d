import Constants from 'expo-constants';

import { createAiClient, type AiClient } from '@/lib/api/aiClient';
import type { Network } from '@/lib/services/network';

import type { OptionsStore } from './options';

const SERVER_PORT = 3000;

function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : location.hostname;
}

/** The real client, addressed to the development server and carrying the `serverFault` option. */
export function createDevAiClient(options: OptionsStore, network: Network): AiClient {
  return createAiClient({
    baseUrl: options.get().serverUrl ?? `http://${getMetroHostname()}:${SERVER_PORT}`,
    network,
    fetch(url, init) {
      const { serverFault } = options.get();
      if (serverFault === 'none') return fetch(url, init);
      return fetch(url, { ...init, headers: { ...init.headers, 'X-Dev-Fault': serverFault } });
    },
  });
}
