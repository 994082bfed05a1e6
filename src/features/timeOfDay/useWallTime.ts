import { useEffect, useState } from 'react';

import { MS_PER_SEC } from '../../domain/duration';
import { useServices } from '../app/appContext';

/** Reads the phone's clock at each of its second boundaries. */
export function useWallTime(): Date {
  const { timeSource, scheduler } = useServices();
  const [date, setDate] = useState(() => new Date(timeSource.getWallTimeMs()));

  useEffect(() => {
    const delayMs = MS_PER_SEC - (timeSource.getWallTimeMs() % MS_PER_SEC);
    return scheduler.scheduleAfter(delayMs, () => setDate(new Date(timeSource.getWallTimeMs())));
  }, [date, timeSource, scheduler]);

  return date;
}
