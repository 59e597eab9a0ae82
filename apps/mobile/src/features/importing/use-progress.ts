import type { ProgressOptions } from '@pos/domain';
import { useEffect, useRef, useState } from 'react';

/** The progress of one task at a time. Leaving the screen cancels the task. */
export function useProgress() {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(): ProgressOptions {
    controllerRef.current = new AbortController();
    setFraction(0);
    return { signal: controllerRef.current.signal, onProgress: setFraction };
  }

  return { fraction, startTask, cancel: () => controllerRef.current?.abort() };
}
