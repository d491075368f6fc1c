import {useRef, useState} from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores task while an earlier one runs, so a double tap runs once. */
  runTask(task: () => Promise<void>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  // State alone is too late for a second tap that arrives before the render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async runTask(task) {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await task();
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
  };
}
