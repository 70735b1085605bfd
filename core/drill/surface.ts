import { z } from 'zod';

/**
 * A place on the surface, in the grid's own steps: `x` from the side 1 end,
 * `y` from the front sideline toward the back.
 */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

const boundsSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

const surfaceLineSchema = z.object({
  atSteps: z.number(),
  kind: z.enum(['major', 'minor', 'hash', 'minorHash', 'tick']),
  /**
   * What a coordinate calls the line, without its side: "35", "goal line",
   * "front hash", "line C". Null for a line that nothing is measured from.
   */
  name: z.string().nullable(),
  /** What is painted beside the line, such as "35" or "C". May be empty. */
  label: z.string(),
});
export type SurfaceLine = z.infer<typeof surfaceLineSchema>;

/** Where a shape lies from `fromCount` through `toCount` of its song. */
const placementSchema = z.object({
  fromCount: z.int(),
  toCount: z.int(),
  center: pointSchema,
  widthSteps: z.number(),
  depthSteps: z.number(),
  /** Clockwise about the center, as the director sees it. */
  rotationRadians: z.number(),
});
export type Placement = z.infer<typeof placementSchema>;

/** A rectangle on the surface. It is absent on counts that no placement covers. */
const shapeSchema = z.object({
  /** The last part of the designer's path to the picture; null for a plain prop. */
  pictureName: z.string().nullable(),
  /** The uploaded picture. Without one, the shape is drawn as an outline. */
  picturePath: z.string().nullable(),
  placements: z.array(placementSchema),
});
export type Shape = z.infer<typeof shapeSchema>;

/** A field or floor as data, so that football and indoor share every routine. */
export const surfaceSchema = z.object({
  type: z.enum(['football', 'indoor']),
  /** End to end: goal lines on a field, edges on a floor. */
  widthSteps: z.number(),
  /** Front sideline to back sideline. */
  depthSteps: z.number(),
  /** The designer's whole grid, which may reach past the ends and sidelines. */
  border: boundsSchema,
  /** Where side 1 meets side 2. */
  centerX: z.number(),
  /** The real length of one grid step along each axis. */
  yardsPerStep: pointSchema,
  /** Lines of constant x, such as yard lines, by rising x. */
  xLines: z.array(surfaceLineSchema),
  /** Lines of constant y, such as sidelines and hashes, from front to back. */
  yLines: z.array(surfaceLineSchema),
  /**
   * Pictures laid on the floor, bottom first. `source` is "grid" when the first
   * is the grid designer's cover, and "prop" when all are cover props.
   */
  floorCover: z
    .object({ source: z.enum(['grid', 'prop']), shapes: z.array(shapeSchema) })
    .nullable(),
  props: z.array(shapeSchema),
});
export type Surface = z.infer<typeof surfaceSchema>;

/** Covers and then props, in the order in which they are drawn. */
export const shapesOf = (surface: Surface): Shape[] => [
  ...(surface.floorCover?.shapes ?? []),
  ...surface.props,
];
