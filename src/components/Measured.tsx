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
  const size = useRef({ width: 0, height: 0 });
  const [drawn, setDrawn] = useState<ReactNode>(null);

  /** Whether the size has changed. A hidden view measures nothing, and keeps the size that it had. */
  function measure(): boolean {
    const { offsetWidth: width = 0, offsetHeight: height = 0 } =
      box.current ?? {};
    const changed =
      width > 0 &&
      (width !== size.current.width || height !== size.current.height);
    if (changed) {
      size.current = { width, height };
    }
    return changed;
  }

  function draw() {
    const { width, height } = size.current;
    setDrawn(width > 0 && children(width, height));
  }

  const redraw = useEffectEvent(() => {
    measure();
    draw();
  });
  useLayoutEffect(() => redraw(), [children]);

  return (
    <View
      ref={box}
      collapsable={false}
      onLayout={() => measure() && draw()}
      style={StyleSheet.absoluteFill}
    >
      {drawn}
    </View>
  );
}
