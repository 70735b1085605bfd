import {
  landmarksOf,
  quarterSteps,
  sideOf,
  type Landmark,
} from './coordinates';
import { boundsOf } from './geometry';
import type { Point, Surface } from './surface';
import type { Waypoint } from './track';

type Axis = 'x' | 'y';

/** A moment at which a path meets a line. */
export type Crossing = {
  /** With its side: "Side 1 40", "50", "front hash". */
  line: string;
  /** Without its side: "40". */
  lineName: string;
  /** "x" for a yard line or another line of constant x. */
  axis: Axis;
  /** To the half count. */
  count: number;
  /** The count in whose step it falls: 4 for count 3.5. */
  stepCount: number;
  spot: Point;
};

export type LinesMet = {
  /** Yard lines on a field; major lines of both directions indoors. */
  crossings: Crossing[];
  /** A field's hashes and sidelines. */
  hashCrossings: Crossing[];
  /** Lines that the move ends on, having been off them. */
  landings: Crossing[];
};

type Meeting = {
  landmark: Landmark;
  axis: Axis;
  at: Waypoint;
  passes: boolean;
};

/**
 * When a path that was last clear of a line at `path[clear]` gets to it: where
 * it stops closing in while it reads "On" or, if it `passes`, where it first
 * meets the line. A landing a hair past the line is not early for that.
 */
function arrival(
  path: Waypoint[],
  offsets: number[],
  clear: number,
  passes: boolean,
): Waypoint {
  const pace = (to: number) =>
    ((offsets[to - 1] - offsets[to]) * Math.sign(offsets[clear])) /
    (path[to].count - path[to - 1].count);

  for (let index = clear + 1; index < path.length; index++) {
    if (passes && offsets[index] * offsets[clear] <= 0) {
      const [from, to] = [path[index - 1], path[index]];
      const t = offsets[index - 1] / (offsets[index - 1] - offsets[index]);
      return {
        count: from.count + (to.count - from.count) * t,
        x: from.x + (to.x - from.x) * t,
        y: from.y + (to.y - from.y) * t,
      };
    }
    const staysOn =
      index + 1 < path.length && quarterSteps(offsets[index + 1]) === 0;
    if (staysOn && pace(index + 1) < pace(index) / 4) {
      return path[index];
    }
  }
  return path[path.length - 1];
}

function meetingsWith(path: Waypoint[], axis: Axis, landmark: Landmark) {
  const offsets = path.map(point => point[axis] - landmark.atSteps);
  const meetings: Meeting[] = [];
  let clear = -1;
  const meet = (passes: boolean) =>
    meetings.push({
      landmark,
      axis,
      passes,
      at: arrival(path, offsets, clear, passes),
    });

  offsets.forEach((offset, index) => {
    if (quarterSteps(offset) > 0) {
      if (clear >= 0 && offset * offsets[clear] < 0) {
        meet(true);
      }
      clear = index;
    }
  });
  if (clear >= 0 && clear < path.length - 1) {
    meet(false);
  }
  return meetings;
}

function describe(surface: Surface, { landmark, axis, at }: Meeting): Crossing {
  const side = axis === 'x' ? sideOf(surface, landmark.atSteps) : null;
  const count = Math.max(0.5, Math.round(at.count * 2 + 1e-9) / 2);
  return {
    line: side ? `Side ${side} ${landmark.name}` : landmark.name,
    lineName: landmark.name,
    axis,
    count,
    stepCount: Math.ceil(count),
    spot: { x: at.x, y: at.y },
  };
}

/** Every line that a move crosses or lands on, in count order. `path` is the move's outline. */
export function linesMet(surface: Surface, path: Waypoint[]): LinesMet {
  const { minX, maxX, minY, maxY } = boundsOf(path);
  const along = (axis: Axis, least: number, most: number) =>
    landmarksOf(axis === 'x' ? surface.xLines : surface.yLines)
      .filter(line => line.atSteps > least - 1 && line.atSteps < most + 1)
      .flatMap(line => meetingsWith(path, axis, line));

  const met: LinesMet = { crossings: [], hashCrossings: [], landings: [] };
  const meetings = [...along('x', minX, maxX), ...along('y', minY, maxY)];
  for (const meeting of meetings.sort((a, b) => a.at.count - b.at.count)) {
    const isHash = surface.type === 'football' && meeting.axis === 'y';
    const passed = isHash ? met.hashCrossings : met.crossings;
    (meeting.passes ? passed : met.landings).push(describe(surface, meeting));
  }
  return met;
}
