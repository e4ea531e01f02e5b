import { type ReactElement, useState } from "react";
import { useAppNavigation, useOpen } from "../../navigation";
import { reloadCompanies, useSession } from "../../session";
import { EmptyState, Loading, QueryView, Screen } from "../../ui";
import { refreshInvitations, useInvitations } from "../invitations/queries";
import { CardForm } from "./CardForm";

export function CardSetupScreen({ companyId }: { companyId: string }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const open = useOpen();
  const invitations = useInvitations();
  const waiting = invitations.data?.find((each) => each.companyId === companyId && each.membership === "needs_card");
  // Saving takes the invitation off the list while the photo is still on its way.
  const [invitation, keep] = useState(waiting);
  if (waiting && !invitation) keep(waiting);

  async function enter(): Promise<void> {
    void refreshInvitations(session);
    await reloadCompanies(session);
    open({ name: "Workspace", params: { companyId } });
  }

  if (invitation) {
    return (
      <CardForm companyId={companyId} companyName={invitation.companyName} staff={invitation.staff} onSaved={enter} />
    );
  }
  return (
    <Screen title="Set up your card">
      <QueryView query={invitations}>
        {() =>
          invitations.isFetching ? (
            <Loading />
          ) : (
            <EmptyState
              icon="id-card"
              message="No accepted invitation is waiting for a card here."
              action={{ label: "Go to Companies", onPress: () => navigation.popToTop() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
