/** The phone needs this prop, and LegendList's browser build passes it on to a `div`. */
const NATIVE_LIST_PROP = 'keyboardShouldPersistTaps';

/** Drops React's unknown-prop warning for `NATIVE_LIST_PROP`, and no other message. */
export function ignoreListPropWarning(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.includes(NATIVE_LIST_PROP)) logError(...values);
  };
}
