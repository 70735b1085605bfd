import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '@dev/native/tools';
import { checkWorklets } from '@dev/native/workletFaults';

const HELPERS = `
  export const LIMIT = 8;
  export function marked(n: number) { 'worklet'; return n; }
  export const typed: (n: number) => number = n => { 'worklet'; return n; };
  export function plain(n: number) { return n; }
  export class Spot {}`;

const IMPORTS = `
  import { useCallback, useMemo, useState } from 'react';
  import { Gesture, usePanGesture } from 'react-native-gesture-handler';
  import { useAnimatedStyle, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
  import { runOnJS, scheduleOnRN } from 'react-native-worklets';
  import { LIMIT, marked, plain, Spot, typed } from './helpers';`;

const FAULTY = [
  [
    'an imported plain function',
    `function f() { 'worklet'; return plain(1); }`,
    'plain is called',
  ],
  [
    'a plain function handed to map',
    `function f() { 'worklet'; return [1].map(plain); }`,
    'plain is called',
  ],
  [
    'a class',
    `function f() { 'worklet'; return new Spot(); }`,
    'Spot is called',
  ],
  [
    'a call from an animated style',
    `const useIt = () => useAnimatedStyle(() => ({ top: plain(1) }));`,
    'plain is called',
  ],
  [
    'a call from a callback given by name',
    `function useIt() { const at = () => plain(1); return useDerivedValue(at); }`,
    'plain is called',
  ],
  [
    'a call when an animation ends',
    `const go = () => withTiming(1, {}, () => { plain(1); });`,
    'plain is called',
  ],
  [
    'a state setter in a gesture',
    `function useIt() { const [, setX] = useState(0); return usePanGesture({ onUpdate: e => setX(e.x) }); }`,
    'setX is called',
  ],
  [
    'a prop in a gesture method',
    `const useIt = (onDone: () => void) => usePanGesture({ onDeactivate() { onDone(); } });`,
    'onDone is called',
  ],
  [
    'a call from a chained gesture',
    `const pan = Gesture.Pan().onEnd(() => { plain(1); });`,
    'plain is called',
  ],
  [
    'a worklet defined further down',
    `function f() { 'worklet'; return g(); } function g() { 'worklet'; return 1; }`,
    'g is read before',
  ],
  [
    'a worklet called above its definition',
    `const one = g(); function g() { 'worklet'; return 1; }`,
    'g is read before',
  ],
  [
    'a constant defined further down',
    `function f() { 'worklet'; return [1].map(() => ({ SIZE })); } const SIZE = 3;`,
    'SIZE is read before',
  ],
  [
    'a shared value defined below a memo',
    `function useIt() { const pan = useMemo(() => Gesture.Pan().onEnd(() => x.set(1)), []); const x = useSharedValue(0); return pan; }`,
    'x is read before',
  ],
  [
    'a captured default value',
    `function f(n = LIMIT) { 'worklet'; return n; }`,
    'LIMIT is out of reach',
  ],
];

const SOUND = [
  [
    'worklets and built-ins',
    `function f(n = Math.PI) { 'worklet'; return [marked(n), typed(n)].map(marked).filter(Boolean).join(String(new Set().size)); }`,
  ],
  [
    'local functions and recursion',
    `function f(n: number, then: () => number): number { 'worklet'; const less = () => n - step; const step = 1; return n ? f(less(), () => 0) : then(); }`,
  ],
  [
    'a hop to the JavaScript thread',
    `const useIt = (onDone: () => void) => usePanGesture({ onDeactivate: () => { scheduleOnRN(onDone); runOnJS(plain)(1); } });`,
  ],
  [
    'gestures kept on the JavaScript thread',
    `const useIt = () => usePanGesture({ runOnJS: true, onUpdate: e => plain(e.x) }); const pan = Gesture.Pan().onEnd(() => { plain(1); }).runOnJS(true);`,
  ],
  [
    'a worklet kept by useCallback',
    `function useIt() { const x = useSharedValue(0); const at = useCallback(() => { 'worklet'; return x.get(); }, [x]); return useDerivedValue(() => withTiming(at())); }`,
  ],
  [
    'a hook above the worklet that it uses',
    `const useIt = () => useDerivedValue(() => g() + SIZE); function g() { 'worklet'; return 1; } const SIZE = 3;`,
  ],
];

const fileOf = name => `${name.replaceAll(' ', '-')}.tsx`;
let faults;
const faultsOf = name =>
  faults.filter(fault => fault.includes(`/${fileOf(name)}:`));

beforeAll(() => {
  mkdirSync(path.join(ROOT, '.cache'), { recursive: true });
  const folder = mkdtempSync(path.join(ROOT, '.cache', 'worklets-'));
  try {
    writeFileSync(path.join(folder, 'helpers.ts'), HELPERS);
    for (const [name, code] of [...FAULTY, ...SOUND]) {
      writeFileSync(path.join(folder, fileOf(name)), IMPORTS + code);
    }
    ({ faults } = checkWorklets([path.relative(ROOT, folder)]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}, 120_000);

test.each(FAULTY)('finds %s', (name, _code, fault) => {
  expect(faultsOf(name)).toEqual([expect.stringContaining(fault)]);
});

test.each(SOUND)('allows %s', name => {
  expect(faultsOf(name)).toEqual([]);
});
