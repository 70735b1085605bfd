import { BEZIER_FORM, LINE_FORM } from '../drill/packedForm';
import { PositionPacker } from '../drill/packing';
import { movingCounts, STILL_STEPS, stridesOf } from '../drill/strides';
import type { PathType } from '../drill/track';
import { range } from '../lists';

import { Movers } from './followers';
import type { Frames } from './frames';
import {
  bezierControl,
  findWaypoints,
  isEvenLine,
  looksStraight,
} from './pathFit';
import { UnreadableFile } from './refusal';
import { SetPaths } from './SetPaths';
import type { SheetPart } from './sheet';
import type { StepScale } from './surfaceOf';

/** Beyond this, packed differences would overflow. It is about three miles. */
const FARTHEST_STEPS = 10_000;

function inRange(steps: number): number {
  if (Math.abs(steps) > FARTHEST_STEPS) {
    throw new UnreadableFile('It puts somebody miles from the field.');
  }
  return steps;
}

function packSpot(packer: PositionPacker, { spots }: SetPaths, at: number) {
  packer.point(inRange(spots[at]), inRange(spots[at + 1]));
}

function packUnevenMove(
  packer: PositionPacker,
  paths: SetPaths,
  path: number,
  pathType: PathType,
  waypoints: Int32Array,
): void {
  const { spots, counts } = paths;
  const control = bezierControl(paths, path);
  if (control) {
    packer.head(pathType, BEZIER_FORM);
    packer.point(inRange(control.x), inRange(control.y));
  } else {
    const total = findWaypoints(paths, path, waypoints);
    packer.head(pathType, BEZIER_FORM + total);
    for (let index = 0, count = 0; index < total; count = waypoints[index++]) {
      const at = path + waypoints[index] * 2;
      packer.waypoint(
        waypoints[index] - count,
        inRange(spots[at]),
        inRange(spots[at + 1]),
      );
    }
  }
  packSpot(packer, paths, path + counts * 2);
}

function packIfStraight(
  packer: PositionPacker,
  paths: SetPaths,
  path: number,
  waypoints: Int32Array,
): boolean {
  if (isEvenLine(paths, path)) {
    packer.head('straight', LINE_FORM);
    packSpot(packer, paths, path + paths.counts * 2);
    return true;
  }
  if (looksStraight(paths, path)) {
    packUnevenMove(packer, paths, path, 'straight', waypoints);
    return true;
  }
  return false;
}

/** Adds the set that `paths` is turned to to each member's packer. */
function packSet(
  paths: SetPaths,
  members: number[],
  packers: PositionPacker[],
  movers: Movers,
  waypoints: Int32Array,
): void {
  // Curved paths wait until everybody's is loaded, since any may be their leader.
  const curved: number[] = [];
  movers.clear();
  for (let slot = 0; slot < members.length; slot++) {
    if (paths.standsStill(members[slot])) {
      packers[slot].hold();
      continue;
    }
    const path = paths.load(members[slot], slot);
    const isStraight = packIfStraight(packers[slot], paths, path, waypoints);
    movers.add(path, isStraight);
    if (!isStraight) {
      curved.push(slot);
    }
  }
  for (const slot of curved) {
    const path = paths.pathIn(slot);
    const pathType = movers.lead(path) ? 'followLeader' : 'curve';
    packUnevenMove(packers[slot], paths, path, pathType, waypoints);
  }
}

/** Fits every move of one song, and gives the packed positions of each of `members`. */
export function fitPositions(
  frames: Frames,
  toSteps: StepScale,
  members: number[],
  { firstCount, sets }: SheetPart,
): string[] {
  const mostCounts = Math.max(...sets.map(set => set.counts));
  const paths = new SetPaths(frames, toSteps, members.length, mostCounts);
  const movers = new Movers(paths, members.length);
  const waypoints = new Int32Array(mostCounts);

  paths.turnTo(firstCount, 0);
  const packers = members.map(member => {
    const packer = new PositionPacker(sets.length);
    packSpot(packer, paths, paths.load(member, 0));
    return packer;
  });

  let stepOff = firstCount;
  for (const { counts } of sets) {
    paths.turnTo(stepOff, counts);
    packSet(paths, members, packers, movers, waypoints);
    stepOff += counts;
  }
  return packers.map(packer => packer.text());
}

/** The last count after `afterCount` on which anybody moves, or null if nobody does. */
export function lastMovingCount(
  frames: Frames,
  toSteps: StepScale,
  members: number[],
  afterCount: number,
): number | null {
  const counts = frames.frameCount - 1 - afterCount;
  const tail = new SetPaths(frames, toSteps, 1, counts);
  const { spots } = tail;
  tail.turnTo(afterCount, counts);

  let last = 0;
  for (const member of members) {
    if (!tail.standsStill(member)) {
      tail.load(member, 0);
      const strides = stridesOf(
        range(0, counts).map(count => ({
          x: spots[count * 2],
          y: spots[count * 2 + 1],
        })),
      );
      const steps = movingCounts(strides).lastIndexOf(true) + 1;
      // A snap to the grid is no step, but the dot is where it ends.
      last = Math.max(
        last,
        steps > 0 && strides[steps] >= STILL_STEPS ? steps + 1 : steps,
      );
    }
  }
  return last > 0 ? afterCount + last : null;
}
