import { createContext, useContext, useEffect, useRef, useState } from "react";
import { Animated, Easing, Platform } from "react-native";

export const NATIVE_DRIVER = Platform.OS !== "web";

export const ReducedMotion = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotion);
}

/** A value that eases to `target` whenever that changes, or jumps there if motion is reduced. */
export function useEased(target: number, { from = target, duration = 220 } = {}): Animated.Value {
  const reduced = useReducedMotion();
  const start = reduced ? target : from;
  const [value] = useState(() => new Animated.Value(start));
  const heading = useRef(start);
  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: reduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [value, target, duration, reduced]);
  return value;
}
