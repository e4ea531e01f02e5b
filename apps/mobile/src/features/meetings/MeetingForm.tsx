import { unwrap } from "@partners/client/http";
import { Id } from "@partners/contracts/common";
import { meetingLimits } from "@partners/contracts/meeting-rules";
import { Meeting, MeetingInput } from "@partners/contracts/meetings";
import { addWeeks } from "date-fns/addWeeks";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import * as z from "zod";
import { useAppNavigation } from "../../navigation/hooks";
import { MomentInput } from "../../platform/MomentInput";
import { useCompany, useOnline, useSession } from "../../session";
import {
  Button,
  ChoiceField,
  Field,
  formatDay,
  FormError,
  FormField,
  Row,
  Screen,
  Stack,
  useDiscardGuard,
  useSchemaForm,
} from "../../ui";
import { SpeakingAs } from "../cards/SpeakingAs";
import { ClashWarning } from "./ClashWarning";
import { InviteePicker } from "./InviteePicker";
import { storeMeeting } from "./queries";
import { Stepper } from "./Stepper";
import { deviceZone, formatLength, zoneNote } from "./wording";

const Plan = MeetingInput.omit({ timeZone: true })
  .required()
  .extend({ teamId: Id, inviteeCardIds: z.array(Id).nullable() });
type Plan = z.infer<typeof Plan>;

const repeats = [
  { id: "once", name: "Once" },
  { id: "weekly", name: "Weekly" },
];

/** Schedules a meeting, or edits the one given. */
export function MeetingForm({ meeting, teamId }: { meeting?: Meeting; teamId?: string }): ReactElement {
  const session = useSession();
  const company = useCompany();
  const navigation = useAppNavigation();
  const online = useOnline();
  const [defaults] = useState<Plan>(() => ({
    title: meeting?.title ?? "",
    startAt:
      meeting?.startAt ??
      roundToNearestMinutes(session.socket.now(), { nearestTo: 30, roundingMethod: "ceil" }).toISOString(),
    durationMin: meeting?.durationMin ?? meetingLimits.defaultDurationMin,
    occurrences: 1,
    teamId: meeting?.teamId ?? teamId ?? company.teams[0]?.id ?? "",
    inviteeCardIds: meeting?.inviteeCardIds ?? null,
  }));

  async function save({ teamId: id, occurrences, inviteeCardIds, ...fields }: Plan): Promise<void> {
    const json = { ...fields, timeZone: deviceZone(), inviteeCardIds: inviteeCardIds ?? undefined };
    const request = meeting
      ? session.api.meetings[":id"].$patch({ param: { id: meeting.id }, json })
      : session.api.teams[":id"].meetings.$post({ param: { id }, json: { ...json, occurrences } });
    const saved = await unwrap(request, Meeting);
    storeMeeting(session, saved);
    if (meeting) navigation.popTo("Meeting", { companyId: company.id, meetingId: saved.id });
    else navigation.replace("Meeting", { companyId: company.id, meetingId: saved.id });
  }

  const { control, submit, busy, dirty, setValue } = useSchemaForm(Plan, defaults, save);
  useDiscardGuard(dirty && !busy);
  const plan = { ...defaults, ...useWatch({ control }) };
  const startError = useController({ control, name: "startAt" }).fieldState.error?.message;
  const edit = { shouldDirty: true, shouldValidate: true };
  const start = new Date(plan.startAt);
  const setStart = (moment: Date): void => setValue("startAt", moment.toISOString(), edit);
  const slots = Array.from({ length: plan.occurrences }, (_, week) => ({
    startAt: addWeeks(start, week).toISOString(),
    durationMin: plan.durationMin,
  }));
  const team = company.teams.find(({ id }) => id === plan.teamId);

  return (
    <Screen
      title={meeting ? "Edit meeting" : "Schedule a meeting"}
      subtitle={company.name}
      layout="form"
      footer={
        <>
          <FormError control={control} />
          <Button
            label={meeting ? "Save changes" : "Schedule meeting"}
            busy={busy}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <FormField control={control} name="title" label="Title" returnKeyType="done" />
      {meeting?.state === "live" ? null : (
        <Field label="Start" hint={zoneNote()} error={startError}>
          <Row wrap>
            <MomentInput label="Date" mode="date" value={start} onChange={setStart} />
            <MomentInput label="Time" mode="time" value={start} onChange={setStart} />
          </Row>
        </Field>
      )}
      <Field label="Duration">
        <Stepper
          labels={["Shorter", "Longer"]}
          shown={formatLength(plan.durationMin)}
          value={plan.durationMin}
          step={15}
          min={meetingLimits.minDurationMin}
          max={meetingLimits.maxDurationMin}
          onChange={(minutes) => setValue("durationMin", minutes, edit)}
        />
      </Field>
      <ClashWarning slots={slots} ownId={meeting?.id} />
      {meeting ? null : (
        <Stack gap="sm">
          <ChoiceField
            label="Repeat"
            choices={repeats}
            value={plan.occurrences > 1 ? "weekly" : "once"}
            onChange={(id) => setValue("occurrences", id === "weekly" ? 12 : 1, edit)}
          />
          {plan.occurrences > 1 ? (
            <Stepper
              labels={["Fewer weeks", "More weeks"]}
              shown={`${plan.occurrences} times, until ${formatDay(addWeeks(start, plan.occurrences - 1))}`}
              value={plan.occurrences}
              step={1}
              min={2}
              max={meetingLimits.occurrences}
              onChange={(count) => setValue("occurrences", count, edit)}
            />
          ) : null}
        </Stack>
      )}
      {meeting || company.teams.length < 2 ? null : (
        <ChoiceField
          label="Team"
          choices={company.teams}
          value={plan.teamId}
          onChange={(id) => {
            setValue("teamId", id, edit);
            setValue("inviteeCardIds", null, edit);
          }}
        />
      )}
      <Field label="Invitees">
        <InviteePicker
          teamId={plan.teamId}
          value={plan.inviteeCardIds}
          onChange={(cardIds, isWholeTeam) =>
            setValue("inviteeCardIds", isWholeTeam && !meeting ? null : cardIds, edit)
          }
        />
      </Field>
      <SpeakingAs companyId={company.id} audience={plan.inviteeCardIds ? "the invitees" : (team?.name ?? "the team")} />
    </Screen>
  );
}
