import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { messageOf } from '@/api/ApiError';

/** Something that only the server has. It is fetched whenever the screen comes into view. */
export function useFetched<Data>(fetch: () => Promise<Data>) {
  const [state, setState] = useState<{ data?: Data; problem?: string }>({});
  const latest = useRef(0);

  const reload = useCallback(() => {
    const own = ++latest.current;
    setState(({ data }) => ({ data }));
    fetch().then(
      data => own === latest.current && setState({ data }),
      (error: unknown) =>
        own === latest.current &&
        setState(({ data }) => ({ data, problem: messageOf(error) })),
    );
  }, [fetch]);
  useFocusEffect(reload);

  /** Takes the answer to a change, which is newer than any fetch still under way. */
  function replace(data: Data) {
    latest.current++;
    setState({ data });
  }
  return { ...state, reload, replace };
}
