import type { Services } from '@/lib/services';

import type { OptionsStore } from './options';

/** A clock that keeps running from the `now` option. */
export function createFakeClock(options: OptionsStore): Services['clock'] {
  function getOffset() {
    const { now } = options.get();
    return now === null ? 0 : new Date(now).getTime() - Date.now();
  }

  let offset = getOffset();
  options.subscribe((previousOptions) => {
    if (previousOptions.now !== options.get().now) offset = getOffset();
  });
  return { getNow: () => new Date(Date.now() + offset) };
}
