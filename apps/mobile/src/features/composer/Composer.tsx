import { messageOf } from "@partners/client/errors";
import { fitsLength, hasVisibleCharacter } from "@partners/contracts/text";
import { type ReactElement, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { aroundSend, composerInput } from "../../platform/composer-input";
import { haptics } from "../../platform/haptics";
import { radius, size, space, themedStyles, typeScale, useColors } from "../../theme";
import { IconButton, Row, Stack, Text } from "../../ui";
import { PendingFiles, useFilesReady } from "../attachments/PendingFiles";
import { useAttachmentPicker } from "../attachments/useAttachmentPicker";
import { SpeakingAs } from "../cards/SpeakingAs";
import { type Draft, type DraftTarget, hasContent, useDraft } from "./drafts";

interface Props {
  target: DraftTarget;
  /** A team's or a person's name. */
  audience: string;
  /** The field's label and placeholder. */
  label: string;
  maxLength: number;
  /** For what is sent at once instead of queued: it needs text, and its uploads must have finished. */
  immediate?: boolean;
  autoFocus?: boolean;
  /** A rejection is shown, and keeps the draft. */
  onSend: (draft: Draft) => Promise<unknown>;
  onTyping?: () => void;
}

export function Composer({
  target,
  audience,
  label,
  maxLength,
  immediate,
  autoFocus,
  onSend,
  onTyping,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [draft, edit] = useDraft(target);
  const [busy, setBusy] = useState(false);
  const [focused, setFocused] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { text, fileIds } = draft;
  const uploaded = useFilesReady(fileIds);
  const picker = useAttachmentPicker(target.companyId, fileIds.length, (added) =>
    edit((current) => ({ fileIds: [...current.fileIds, ...added] })),
  );
  const fits = fitsLength(text.trim(), maxLength);
  const sendable = fits && !busy && (immediate ? hasVisibleCharacter(text) && uploaded : hasContent(draft));
  const problem = fits ? failure : `This is too long. Keep it to ${maxLength} characters.`;

  // Whatever was typed or attached while it was being sent stays.
  const clearSent = (): void =>
    edit((current) => ({
      text: current.text.startsWith(text) ? current.text.slice(text.length) : current.text,
      fileIds: current.fileIds.filter((id) => !fileIds.includes(id)),
    }));

  function send(): void {
    if (!sendable) return;
    setBusy(true);
    setFailure(undefined);
    haptics.send();
    void onSend({ text: text.trim(), fileIds })
      .then(clearSent, (error: unknown) => setFailure(messageOf(error)))
      .finally(() => setBusy(false));
  }

  const platform = composerInput(send);
  return (
    <Stack gap="sm">
      <SpeakingAs companyId={target.companyId} audience={audience} />
      {fileIds.length > 0 ? (
        <ScrollView style={styles.files} keyboardShouldPersistTaps="handled">
          <PendingFiles
            fileIds={fileIds}
            onRemove={(removed) => edit((current) => ({ fileIds: current.fileIds.filter((id) => id !== removed) }))}
          />
        </ScrollView>
      ) : null}
      {problem ? (
        <Text role="alert" variant="secondary" color="errorText">
          {problem}
        </Text>
      ) : null}
      <Row style={styles.bar}>
        <View style={[styles.capsule, focused && styles.focused]}>
          <IconButton icon="paperclip" label="Attach" color="muted" disabled={picker.disabled} onPress={picker.open} />
          <TextInput
            {...platform}
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            autoFocus={autoFocus}
            value={text}
            onChangeText={(typed) => {
              edit(() => ({ text: typed }));
              if (typed) onTyping?.();
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, platform.style]}
          />
        </View>
        <View {...aroundSend(send)}>
          <IconButton icon="send-horizontal" label="Send" fill="accent" disabled={!sendable} onPress={send} />
        </View>
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  files: { maxHeight: 180, flexGrow: 0 },
  bar: { alignItems: "flex-end" },
  capsule: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    borderRadius: radius.composer,
    borderWidth: 1,
    borderColor: colors.pressed,
    backgroundColor: colors.pressed,
  },
  focused: { borderColor: colors.accentText },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: 160,
    paddingVertical: 11,
    paddingLeft: 0,
    paddingRight: space.lg,
    ...typeScale.row,
    color: colors.text,
  },
}));
