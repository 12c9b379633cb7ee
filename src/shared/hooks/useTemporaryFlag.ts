import { useCallback, useEffect, useState } from 'react'

/** A flag that clears itself `durationMs` after it is set. */
export function useTemporaryFlag(durationMs: number): [isSet: boolean, setFlag: () => void] {
  const [isSet, setIsSet] = useState(false)
  useEffect(() => {
    if (!isSet) return
    const timeout = setTimeout(() => setIsSet(false), durationMs)
    return () => clearTimeout(timeout)
  }, [isSet, durationMs])
  return [isSet, useCallback(() => setIsSet(true), [])]
}
