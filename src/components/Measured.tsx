import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: (width: number, height: number) => ReactNode };

/**
 * Fills its parent, and draws its children once the rest of the screen has been
 * laid out but before it is painted. Text that changes the room which is left
 * for a field then costs one drawing of the field, not two.
 */
export function Measured({ children }: Props) {
  const box = useRef<ComponentRef<typeof View>>(null);
  const drawnFor = useRef('');
  const [drawn, setDrawn] = useState<ReactNode>(null);

  function draw(onlyIfResized: boolean) {
    const { offsetWidth = 0, offsetHeight = 0 } = box.current ?? {};
    const size = `${offsetWidth} ${offsetHeight}`;
    // A screen that is covered measures nothing in a browser.
    if (offsetWidth > 0 && !(onlyIfResized && size === drawnFor.current)) {
      drawnFor.current = size;
      setDrawn(children(offsetWidth, offsetHeight));
    }
  }
  const redraw = useEffectEvent(() => draw(false));
  useLayoutEffect(() => redraw(), [children]);

  return (
    <View
      ref={box}
      collapsable={false}
      onLayout={() => draw(true)}
      style={StyleSheet.absoluteFill}
    >
      {drawn}
    </View>
  );
}
