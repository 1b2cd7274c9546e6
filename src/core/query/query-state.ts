/** The fields of a query result that a screen needs. A hook that derives its data returns these. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}
