import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useWindowDimensions,
  type FlatList,
  type FlatListProps,
} from 'react-native';

const RETRY_AFTER_MS = 60;

/** Props that bring a row of uneven height into view when a list opens, and whenever `listKey` changes or the phone turns. */
export function useScrolledTo<Item>(listKey: string, index: number) {
  const ref = useRef<FlatList<Item>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scroll = () =>
    index > 0 &&
    ref.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });

  const { width } = useWindowDimensions();
  const onOpen = useEffectEvent(scroll);
  useEffect(() => {
    onOpen();
    return () => clearTimeout(retry.current);
  }, [listKey, width]);

  // A row has no place until it is drawn, so the list goes as far as it knows and tries again.
  const onScrollToIndexFailed: FlatListProps<Item>['onScrollToIndexFailed'] = ({
    averageItemLength,
  }) => {
    ref.current?.scrollToOffset({
      offset: averageItemLength * index,
      animated: false,
    });
    retry.current = setTimeout(scroll, RETRY_AFTER_MS);
  };
  return { ref, onScrollToIndexFailed };
}
