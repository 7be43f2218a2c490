import { createContext, use, type Context } from "react";

/** A context, and a hook for it that throws outside its provider. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequired() {
    const value = use(context);
    if (value === null) throw new Error(`${name} is missing above this component`);
    return value;
  }
  return [context, useRequired];
}
