import * as z from "zod";
import { Id, Timestamp } from "./common";

/** Every screen scales this one canvas. */
export const board = { width: 1600, height: 1200, maxPoints: 2000, maxWidth: 100, maxStrokes: 10_000 } as const;

/** A hand may slip over the edge. What lies outside the canvas is not shown. */
const Coordinate = z.number("A point is a pair of numbers").min(-10_000).max(10_000);

export const StrokeInput = z.object({
  id: z.guid("A stroke's id must be a UUID"),
  points: z
    .array(z.array(Coordinate).min(2, "A point needs x and y").max(3, "A point is x, y and at most a pressure"))
    .min(1, "A stroke needs a point")
    .max(board.maxPoints, `A stroke can have at most ${board.maxPoints} points`),
  color: z.string().regex(/^(?:#[\da-f]{3,8}|[a-z]{3,20})$/i, "Give a colour like #1264a3"),
  width: z.int("The width must be a whole number").min(1).max(board.maxWidth),
  eraser: z.boolean().optional().describe("Paints the board's background"),
});
export type StrokeInput = z.infer<typeof StrokeInput>;

export const Stroke = StrokeInput.extend({
  meetingId: Id,
  authorCardId: Id,
  seq: z.int().describe("Strokes are painted in this order"),
  epoch: z.int().describe("How often the board had been cleared"),
  createdAt: Timestamp,
});
export type Stroke = z.infer<typeof Stroke>;

const DrawnIn = z.int().min(0).optional().describe("The epoch when drawing began. An earlier one is dropped");
const From = z.int().min(0).max(board.maxPoints).describe("The index, in the whole stroke, of the first point");

export const whiteboardClientEvents = [
  z.object({ type: z.literal("whiteboard.stroke"), meetingId: Id, stroke: StrokeInput, epoch: DrawnIn }),
  z
    .object({ type: z.literal("whiteboard.drawing"), meetingId: Id, stroke: StrokeInput, from: From, epoch: DrawnIn })
    .describe("The newest points of an unfinished stroke. Relayed, never stored"),
  z.object({ type: z.literal("whiteboard.clear"), meetingId: Id }),
] as const;

export const whiteboardServerEvents = [
  z.object({ type: z.literal("stroke"), meetingId: Id, stroke: Stroke }),
  z.object({ type: z.literal("whiteboard.drawing"), meetingId: Id, cardId: Id, stroke: StrokeInput, from: From }),
  z
    .object({
      type: z.literal("whiteboard.settled"),
      meetingId: Id,
      strokeId: z.string(),
      outcome: z.enum(["stored", "cleared", "refused"]),
    })
    .describe("Answers each whiteboard.stroke, replays included"),
  z.object({ type: z.literal("whiteboard.cleared"), meetingId: Id, epoch: z.int() }),
] as const;
