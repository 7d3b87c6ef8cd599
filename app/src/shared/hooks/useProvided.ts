import { useContext, type Context } from 'react';

/** A context that has no default: reading it outside its provider is a mistake in the code. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A hook was used outside its provider.');
  }
  return value;
}
