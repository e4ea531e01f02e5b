import type { ProfileCard } from "@partners/contracts/cards";
import { type ReactElement, type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useSession } from "../../session";
import { Button, FormError, FormField, Screen, Stack, Text, useDiscardGuard, useSchemaForm } from "../../ui";
import { CardDraft, draftOf, photoOf, saveCard } from "./card-draft";
import { CardView } from "./CardView";
import { type CopiedField, CopyFromCard } from "./CopyFromCard";
import { CountryPicker } from "./CountryPicker";
import { countryOf, formatPhone } from "./phone";
import { PhotoField } from "./PhotoField";

interface Props {
  companyId: string;
  companyName: string;
  /** None while the first one is being set up. */
  card?: ProfileCard;
  staff: boolean;
  onSaved: (card: ProfileCard) => unknown;
  /** Below the fields. */
  children?: ReactNode;
}

export function CardForm({ companyId, companyName, card, staff, onSaved, children }: Props): ReactElement {
  const session = useSession();
  const [original] = useState(() => photoOf(card));
  const [photo, setPhoto] = useState(original);
  const photoChanged = photo !== original;
  const { control, setValue, submit, busy, dirty } = useSchemaForm(CardDraft, draftOf(card), async (input) =>
    onSaved(await saveCard(session, companyId, input, photoChanged ? photo : undefined)),
  );
  useDiscardGuard((dirty || photoChanged) && !busy);
  const [displayName, title, email, phone, country] = useWatch({
    control,
    name: ["displayName", "title", "email", "phone", "country"],
  });

  function copy(source: ProfileCard, fields: CopiedField[]): void {
    for (const field of fields) {
      if (field === "photoUrl") setPhoto(photoOf(source));
      else setValue(field, draftOf(source)[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  const photoUrl = photo?.uri ?? null;
  return (
    <Screen
      layout="form"
      title={card ? "Edit your card" : "Set up your card"}
      subtitle={companyName}
      footer={
        <>
          <FormError control={control} />
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <Stack gap="sm" role="region" aria-label="Preview">
        <Text variant="secondary" bold color="muted">
          How this company sees you
        </Text>
        <CardView
          card={{ displayName: displayName.trim(), title, email, phone: formatPhone(phone, country), photoUrl, staff }}
        />
      </Stack>
      <Stack gap="xs">
        <PhotoField photo={photo} onChange={setPhoto} />
        <CopyFromCard companyId={companyId} onCopy={copy} />
      </Stack>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Only the name is required. No other company sees this card."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField control={control} name="title" label="Job title" autoComplete="organization-title" />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
        leading={
          <CountryPicker
            brief={phone.startsWith("+")}
            value={countryOf(phone) ?? country}
            onChange={(chosen) => {
              setValue("country", chosen, { shouldDirty: true });
              setValue("phone", phone.replace(/^\+\d+ /, ""));
            }}
          />
        }
      />
      {children}
    </Screen>
  );
}
