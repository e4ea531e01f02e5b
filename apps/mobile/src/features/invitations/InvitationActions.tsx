import { messageOf, Refusal } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Invitation } from "@partners/contracts/invitations";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation, useOpen } from "../../navigation";
import { reloadCompanies, useOnline, useSession } from "../../session";
import { Banner, Button, isolate, Row, Text, useDialogs } from "../../ui";
import { refreshInvitations, storeInvitation, useInvitations } from "./queries";
import { standingOf } from "./standing";

export function InvitationActions({ invitation }: { invitation: Invitation }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const open = useOpen();
  const online = useOnline();
  const { confirm, toast } = useDialogs();
  const listed = useInvitations().data?.some((each) => each.id === invitation.id);
  const { id, companyId, companyName, status, reason, membership } = invitation;

  async function proceed(accepted: Invitation): Promise<void> {
    if (accepted.membership === "needs_card") navigation.replace("CardSetup", { companyId });
    if (accepted.membership !== "member") return;
    await reloadCompanies(session);
    open({ name: "Workspace", params: { companyId } });
  }

  const answer = useMutation({
    mutationFn: (action: "accept" | "decline" | "ask-renewal") =>
      unwrap(session.api.invitations[":id"][action].$post({ param: { id } }), Invitation),
    async onSuccess(answered, action) {
      storeInvitation(session, answered);
      if (action === "accept") await proceed(answered);
      if (action === "decline") navigation.popToTop();
    },
    // It may have expired or been withdrawn since it was shown.
    onError: (error) => (error instanceof Refusal ? refreshInvitations(session) : undefined),
  });
  const busyWith = answer.isPending ? answer.variables : null;

  const hide = useMutation({
    mutationFn: () => unwrap(session.api.invitations[":id"].$delete({ param: { id } })),
    onSuccess: () => navigation.popToTop(),
    onError: (error) => toast(messageOf(error)),
  });

  async function decline(): Promise<void> {
    const message = `${isolate(companyName)} will be told. To join later you need a new invitation.`;
    if (
      await confirm({ title: "Decline this invitation?", message, confirmLabel: "Decline invitation", danger: true })
    ) {
      answer.mutate("decline");
    }
  }

  if (status === "accepted" && reason === null && membership !== "none") {
    return (
      <Button label={membership === "member" ? "Open workspace" : "Finish setup"} onPress={() => proceed(invitation)} />
    );
  }
  const answerable = standingOf(invitation) === null;
  const explained = !answerable && answer.variables !== "ask-renewal";
  return (
    <>
      {answer.error && !explained ? <Banner tone="error" message={messageOf(answer.error)} /> : null}
      {answerable && !online ? (
        <Text variant="secondary" color="muted" center>
          You can answer once you are back online.
        </Text>
      ) : null}
      {status === "expired" && invitation.renewalAskedAt ? (
        <Banner tone="success" message={`${isolate(companyName)} has your request for a new invitation.`} />
      ) : invitation.canAskForRenewal ? (
        <Button
          label="Ask for a new invitation"
          disabled={!online}
          busy={busyWith === "ask-renewal"}
          onPress={() => answer.mutate("ask-renewal")}
        />
      ) : null}
      <Row wrap gap="md">
        {answerable ? (
          <Button
            kind="secondary"
            label="Decline"
            disabled={!online || busyWith === "accept"}
            busy={busyWith === "decline"}
            onPress={decline}
          />
        ) : listed ? (
          <Button
            kind="secondary"
            label="Dismiss"
            disabled={!online}
            busy={hide.isPending}
            onPress={() => hide.mutate()}
          />
        ) : null}
        <Button
          kind="success"
          label="Accept"
          disabled={!answerable || !online || busyWith === "decline"}
          busy={busyWith === "accept"}
          onPress={() => answer.mutate("accept")}
          style={styles.accept}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ accept: { flexGrow: 1 } });
