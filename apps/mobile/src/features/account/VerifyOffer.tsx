import { messageOf } from "@partners/client/errors";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useSession } from "../../session";
import { Banner, useDialogs } from "../../ui";
import { sendVerification, useAccount } from "./queries";

interface Props {
  /** Without it, the sign-in address. */
  email?: string;
  /** Ends the sentence "Verify name@example.com ...". */
  benefit: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows only while the address is not verified. */
export function VerifyOffer({ email, benefit, style }: Props): ReactElement | null {
  const session = useSession();
  const { toast } = useDialogs();
  const account = useAccount().data;
  const send = useMutation({
    mutationFn: (to: string) => sendVerification(session, to),
    onSuccess: (_, to) => toast(`Link sent to ${to}`),
    onError: (error) => toast(messageOf(error)),
  });
  if (!account) return null;
  const address = email ?? account.email;
  const known = account.addresses.find((each) => each.email === address);
  if (known?.verified) return null;
  return (
    <Banner
      icon="mail"
      style={style}
      message={known?.linkSent ? `Open the link mailed to ${address} ${benefit}.` : `Verify ${address} ${benefit}.`}
      action={{
        label: known?.linkSent ? "Resend" : "Send link",
        onPress: () => send.isPending || send.mutate(address),
      }}
    />
  );
}
