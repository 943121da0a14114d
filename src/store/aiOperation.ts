import { createAiQueryFn, type AiContext } from './aiQueryFn';
import { api, type ALL_TAGS } from './api';

let endpointCount = 0;

/** @deprecated Define a mutation with `createAiQueryFn`. */
export function createAiOperation<Result, Argument = void>(definition: {
  run: (context: AiContext, argument: Argument) => Promise<Result>;
  invalidatesTags?: (typeof ALL_TAGS)[number][];
}) {
  const name = `aiOperation${(endpointCount += 1)}` as 'aiOperation';
  const { endpoints } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.mutation<unknown, unknown>({
        queryFn: createAiQueryFn((context, argument) =>
          definition.run(context, argument as Argument),
        ),
        invalidatesTags: definition.invalidatesTags,
      }),
    }),
  });
  return endpoints[name].initiate as unknown as (argument: Argument) => {
    abort(): void;
    unwrap(): Promise<Result>;
  };
}
