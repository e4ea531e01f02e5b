import { createRoute } from "@hono/zod-openapi";
import { Id } from "@partners/contracts/common";
import { Admission, LeaveInput } from "@partners/contracts/meeting-room";
import { asPerson } from "../accounts/guard";
import { answers, answersNothing, IdParam, optionalJson, router } from "../http/router";
import { joinMeeting, leaveMeeting, muteSeat, removeSeat } from "./room";

const tags = ["Meetings"];
const SeatParam = IdParam.extend({ cardId: Id });

export const roomRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/meetings/{id}/join",
      tags,
      summary: "Take a seat. It is held for 30 seconds, until media connects",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Admission),
    }),
    async (c) => c.json(await joinMeeting(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/meetings/{id}/leave",
      tags,
      summary: "Give up your seat",
      ...asPerson,
      request: { params: IdParam, body: optionalJson(LeaveInput) },
      responses: answersNothing,
    }),
    async (c) => {
      await leaveMeeting(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json").roomToken);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/meetings/{id}/seats/{cardId}/mute",
      tags,
      summary: "As host, mute someone until they unmute",
      ...asPerson,
      request: { params: SeatParam },
      responses: answersNothing,
    }),
    async (c) => {
      const { id, cardId } = c.req.valid("param");
      await muteSeat(c.env, c.var.userId, id, cardId);
      return c.body(null, 204);
    },
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/meetings/{id}/seats/{cardId}",
      tags,
      summary: "As host, remove someone. They stay out until invited again",
      ...asPerson,
      request: { params: SeatParam },
      responses: answersNothing,
    }),
    async (c) => {
      const { id, cardId } = c.req.valid("param");
      await removeSeat(c.env, c.var.userId, id, cardId);
      return c.body(null, 204);
    },
  );
