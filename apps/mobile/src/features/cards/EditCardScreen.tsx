import type { ReactElement } from "react";
import { useAppNavigation } from "../../navigation";
import { patchCompany, useCompany, useSession } from "../../session";
import { isolate, useDialogs } from "../../ui";
import { VerifyOffer } from "../account/VerifyOffer";
import { CardForm } from "./CardForm";

export function EditCardScreen(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const { toast } = useDialogs();
  const { id, name, card } = useCompany();
  return (
    <CardForm
      companyId={id}
      companyName={name}
      card={card}
      staff={card.staff}
      onSaved={(saved) => {
        patchCompany(session, id, { card: saved });
        toast(`Your card at ${isolate(name)} is saved`);
        navigation.goBack();
      }}
    >
      {card.email ? <VerifyOffer email={card.email} benefit="to get meeting invitations by mail" /> : null}
    </CardForm>
  );
}
