import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  isPlain?: boolean;
};

/** Renders cached data whenever there is any, even after a failed refetch. */
export function QueryState<Data>({ query, children, isPlain }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} isPlain={isPlain} />;
  return <LoadingState />;
}
