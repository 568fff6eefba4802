import { useEffect, useState } from 'react';

/** Reads a stand-in twice a second. */
export function usePolled<Value>(read: () => Value): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setValue(read), 500);
    return () => clearInterval(timer);
  }, [read]);
  return value;
}
