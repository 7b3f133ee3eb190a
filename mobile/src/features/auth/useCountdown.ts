import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Returns the whole seconds left, and a function that restarts them. Reads the clock, as timers pause in the background. */
export function useCountdown(durationSeconds: number): [remainingSeconds: number, restart: () => void] {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(() => clock.now());
  const [now, setNow] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor(Math.max(0, now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return [remainingSeconds, () => setStartTime(clock.now())];
}
