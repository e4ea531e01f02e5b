import { createRoute } from "@hono/zod-openapi";
import { pageOf } from "@partners/contracts/common";
import { Answer, CancelQuery, Meeting, MeetingChange, MeetingInput, MeetingQuery } from "@partners/contracts/meetings";
import * as z from "zod";
import { asPerson } from "../accounts/guard";
import { answers, answersFile, IdParam, requiredJson, optionalJson, router } from "../http/router";
import { calendarFile } from "./calendar";
import { cancelMeeting } from "./cancelling";
import { getMeeting, listMeetings } from "./listing";
import { answerMeeting, createMeeting, editMeeting } from "./scheduling";

const tags = ["Meetings"];
const calendarHeaders = {
  "content-type": "text/calendar; charset=utf-8",
  "content-disposition": 'attachment; filename="meeting.ics"',
};

export const meetingRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/meetings",
      tags,
      summary: "Your meetings in all companies",
      ...asPerson,
      request: { query: MeetingQuery },
      responses: answers(pageOf(Meeting)),
    }),
    async (c) => c.json(await listMeetings(c.env, c.var.userId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/companies/{id}/meetings",
      tags,
      summary: "Your meetings in one company",
      ...asPerson,
      request: { params: IdParam, query: MeetingQuery },
      responses: answers(pageOf(Meeting)),
    }),
    async (c) => c.json(await listMeetings(c.env, c.var.userId, c.req.valid("query"), c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "post",
      path: "/teams/{id}/meetings",
      tags,
      summary: "Schedule a meeting or, without a start, start one now. Without invitees the whole team is invited",
      ...asPerson,
      request: { params: IdParam, body: optionalJson(MeetingInput) },
      responses: answers(Meeting),
    }),
    async (c) => c.json(await createMeeting(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/meetings/{id}",
      tags,
      summary: "A meeting that you host or are invited to",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Meeting),
    }),
    async (c) => c.json(await getMeeting(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "patch",
      path: "/meetings/{id}",
      tags,
      summary: "Change or extend a meeting that you host",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(MeetingChange) },
      responses: answers(Meeting),
    }),
    async (c) => c.json(await editMeeting(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "delete",
      path: "/meetings/{id}",
      tags,
      summary: "Cancel a meeting that you host",
      ...asPerson,
      request: { params: IdParam, query: CancelQuery },
      responses: answers(Meeting),
    }),
    async (c) =>
      c.json(await cancelMeeting(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("query").scope), 200),
  )
  .openapi(
    createRoute({
      method: "put",
      path: "/meetings/{id}/answer",
      tags,
      summary: "Say whether you will come",
      ...asPerson,
      request: { params: IdParam, body: requiredJson(z.object({ answer: Answer })) },
      responses: answers(Meeting),
    }),
    async (c) =>
      c.json(await answerMeeting(c.env, c.var.userId, c.req.valid("param").id, c.req.valid("json").answer), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/meetings/{id}/calendar.ics",
      tags,
      summary: "The meeting as a calendar entry",
      ...asPerson,
      request: { params: IdParam },
      responses: answersFile("An iCalendar file"),
    }),
    async (c) => c.body(await calendarFile(c.env, c.var.userId, c.req.valid("param").id), 200, calendarHeaders),
  );
