import {BackgroundTask, type Schedule} from '@deckbuilder/core/shared/backgroundTask';
import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {useOnline} from './useOnline';

const HOUR_MS = 3_600_000;
const HOURLY: Schedule = {everyMs: HOUR_MS, firstRetryMs: 5_000, lastRetryMs: HOUR_MS};

/**
 * Runs `work` while the device is online: at launch, on reconnecting, on returning to the app, and
 * by its schedule. A new `work` or `schedule` starts a new task, so keep both stable.
 */
export function useBackgroundTask(
  work: (signal: AbortSignal) => Promise<unknown>,
  schedule = HOURLY,
) {
  const task = useMemo(() => new BackgroundTask(work, schedule), [work, schedule]);
  const isOnline = useOnline();

  useEffect(() => {
    if (!isOnline) return;
    const stop = task.start();
    const returning = AppState.addEventListener(
      'change',
      state => state === 'active' && task.runNow(),
    );
    return () => {
      returning.remove();
      stop();
    };
  }, [task, isOnline]);
  return task;
}
