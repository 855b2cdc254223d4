import { useRef, useState } from 'react';

/**
 * Boolean state for layout events, initially `false`. The setter skips an unchanged value, because
 * React retains each no-op update until the next render, which an idle Home never has.
 */
export function useLayoutFlag(): [boolean, (value: boolean) => void] {
  const [flag, setFlag] = useState(false);
  const latestValueRef = useRef(flag);

  function updateFlag(value: boolean): void {
    if (value !== latestValueRef.current) {
      latestValueRef.current = value;
      setFlag(value);
    }
  }

  return [flag, updateFlag];
}
