import { useContext, useEffect, useState } from "react";
import { SECOND } from "@/domain/common/time";
import { ScreenShowing } from "@/src/context/screen";

/** The device's time, renewed at this interval while the screen shows. */
export function useNow(interval = 30 * SECOND): Date {
  const showing = useContext(ScreenShowing);
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    if (!showing) return;
    const timer = setTimeout(() => setNow(new Date()), now.getTime() + interval - Date.now());
    return () => clearTimeout(timer);
  }, [interval, now, showing]);
  return now;
}

/** The value, once it has stopped changing for `delay` milliseconds. */
export function useDebounced<Value>(value: Value, delay = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
