import { Refusal } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Address } from "@partners/contracts/accounts";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { Button, EmptyState, QueryView, Screen, Stack } from "../../ui";
import { SwitchAccountButton } from "./SwitchAccountButton";

export function VerifyAddressScreen({ token }: { token: string }): ReactElement {
  const { api } = useSession();
  const navigation = useAppNavigation();
  const query = useQuery({
    queryKey: ["verification", token],
    queryFn: () => unwrap(api.account.addresses.verify.$post({ json: { token } }), Address),
    // The link is good once, so its answer is never asked for again.
    staleTime: "static",
    meta: { catchUp: false },
  });
  return (
    <Screen title="Verify address">
      {query.error instanceof Refusal ? (
        <EmptyState icon="circle-alert" message={query.error.message}>
          <Stack gap="sm">
            <Button label="See your addresses" onPress={() => navigation.replace("Addresses")} />
            <SwitchAccountButton returnTo={{ name: "VerifyAddress", params: { token } }} />
          </Stack>
        </EmptyState>
      ) : (
        <QueryView query={query}>
          {({ email }) => (
            <EmptyState
              icon="badge-check"
              title="Address verified"
              message={`Invitations sent to ${email} now appear on Companies.`}
              action={{ label: "Go to Companies", onPress: () => navigation.popTo("Home", { screen: "Companies" }) }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
