import { unwrap } from "@partners/client/http";
import { Topic, TopicInput } from "@partners/contracts/posts";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import * as z from "zod";
import { useAppNavigation } from "../../navigation";
import { useCompany, useOnline, useSession, useTeamFilter } from "../../session";
import {
  Button,
  ChoiceField,
  FormError,
  FormField,
  IconButton,
  Screen,
  Stack,
  useDiscardGuard,
  useSchemaForm,
  WaitingScreen,
} from "../../ui";
import { FileRow } from "../attachments/FileRow";
import { PendingFiles, useFilesReady } from "../attachments/PendingFiles";
import { uploadsOf } from "../attachments/uploads";
import { useAttachmentPicker } from "../attachments/useAttachmentPicker";
import { SpeakingAs } from "../cards/SpeakingAs";
import { patchTopic, raiseTopic } from "./cache";
import { topicQuery } from "./queries";

const TopicFields = TopicInput.pick({ title: true, body: true }).extend({ teamId: z.string().min(1, "Choose a team") });

export function ComposeTopicScreen({ companyId, topicId }: { companyId: string; topicId?: string }): ReactElement {
  return topicId ? <EditTopic companyId={companyId} topicId={topicId} /> : <TopicForm />;
}

function EditTopic({ companyId, topicId }: { companyId: string; topicId: string }): ReactElement {
  const query = useQuery(topicQuery(useSession(), companyId, topicId));
  return query.data ? <TopicForm topic={query.data} /> : <WaitingScreen title="Edit topic" query={query} />;
}

function TopicForm({ topic }: { topic?: Topic }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const online = useOnline();
  const { id: companyId, name, teams } = useCompany();
  const [filter] = useTeamFilter();
  const [clientId] = useState(randomUUID);
  const [kept, setKept] = useState(topic?.attachments ?? []);
  const [fileIds, setFileIds] = useState<string[]>([]);
  const [picked] = useState<string[]>([]);
  const [saved, setSaved] = useState(false);
  const uploads = uploadsOf(session);
  const filesReady = useFilesReady(fileIds);
  const picker = useAttachmentPicker(companyId, kept.length + fileIds.length, (added) => {
    picked.push(...added);
    setFileIds((ids) => [...ids, ...added]);
  });

  const firstTeamId = topic?.teamId ?? filter ?? (teams.length === 1 ? teams[0]?.id : "");
  const defaults = { title: topic?.title ?? "", body: topic?.body ?? "", teamId: firstTeamId };
  const form = useSchemaForm(TopicFields, defaults, async ({ teamId, ...text }) => {
    const json = { ...text, attachmentIds: [...kept.map(({ id }) => id), ...(uploads.attachmentIds(fileIds) ?? [])] };
    if (topic) {
      const edited = await unwrap(session.api.topics[":id"].$patch({ param: { id: topic.id }, json }), Topic);
      patchTopic(session, companyId, topic.id, edited);
    } else {
      const request = session.api.teams[":id"].topics.$post({ param: { id: teamId }, json: { ...json, clientId } });
      raiseTopic(session, await unwrap(request, Topic));
    }
    setSaved(true);
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "teamId" });
  const teamId = field.value;

  useDiscardGuard(!saved && (form.dirty || fileIds.length > 0));
  useEffect(() => () => uploads.discard(picked), [uploads, picked]);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const footer = (
    <>
      <FormError control={control} />
      <SpeakingAs companyId={companyId} audience={teams.find(({ id }) => id === teamId)?.name ?? ""} />
      <Button
        label={topic ? "Save" : "Post"}
        busy={form.busy}
        disabled={!online || !filesReady}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={topic ? "Edit topic" : "New topic"} subtitle={name} layout="form" footer={footer}>
      {!topic && teams.length > 1 ? (
        <ChoiceField
          label="Team"
          choices={teams}
          value={teamId}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      ) : null}
      <FormField control={control} name="title" label="Title" />
      <FormField control={control} name="body" label="Text" multiline />
      <Stack gap="xs">
        {kept.map((file) => (
          <FileRow key={file.id} file={file}>
            <IconButton
              icon="x"
              label={`Remove ${file.fileName}`}
              color="muted"
              onPress={() => setKept(kept.filter((other) => other !== file))}
            />
          </FileRow>
        ))}
        <PendingFiles fileIds={fileIds} onRemove={(gone) => setFileIds(fileIds.filter((id) => id !== gone))} />
        <Button
          small
          kind="secondary"
          icon="paperclip"
          label="Attach a file"
          disabled={picker.disabled}
          onPress={picker.open}
          style={styles.attach}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ attach: { alignSelf: "flex-start" } });
