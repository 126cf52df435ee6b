import { type Context, createContext, useContext } from 'react'

/** Returns a context and a hook for its value that throws outside the provider. */
export const createRequiredContext = <Value>(
  contextName: string,
): [Context<Value | null>, () => Value] => {
  const context = createContext<Value | null>(null)

  const useRequiredContext = (): Value => {
    const value = useContext(context)
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`)
    }
    return value
  }

  return [context, useRequiredContext]
}
