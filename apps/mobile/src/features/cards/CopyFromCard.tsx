import type { ProfileCard } from "@partners/contracts/cards";
import type { Company } from "@partners/contracts/companies";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useCompanies } from "../../session";
import { space } from "../../theme";
import { Avatar, Button, CheckboxRow, isolate, joinFacts, ListRow, Sheet, Stack, Text } from "../../ui";
import { draftOf } from "./card-draft";

const fields = [
  { name: "photoUrl", label: "Photo" },
  { name: "displayName", label: "Display name" },
  { name: "title", label: "Job title" },
  { name: "email", label: "E-mail" },
  { name: "phone", label: "Phone" },
] as const;

export type CopiedField = (typeof fields)[number]["name"];

interface Props {
  companyId: string;
  onCopy: (card: ProfileCard, fields: CopiedField[]) => void;
}

export function CopyFromCard({ companyId, onCopy }: Props): ReactElement | null {
  const others = useCompanies().data?.filter(({ id }) => id !== companyId) ?? [];
  const [step, setStep] = useState<"closed" | "choosing" | Company>("closed");
  if (others.length === 0) return null;
  const source = typeof step === "object" ? step : null;
  return (
    <>
      <Button
        small
        kind="link"
        icon="copy"
        label="Copy from another company card"
        onPress={() => setStep("choosing")}
      />
      <Sheet
        visible={step !== "closed"}
        title={source ? `Copy from ${isolate(source.name)}` : "Which card?"}
        onClose={() => setStep("closed")}
      >
        {source ? (
          <FieldChoice
            card={source.card}
            onCopy={(names) => {
              setStep("closed");
              onCopy(source.card, names);
            }}
          />
        ) : (
          others.map((company) => (
            <ListRow
              key={company.id}
              chevron
              title={company.name}
              subtitle={joinFacts(company.card.displayName, company.card.title)}
              leading={<Avatar name={company.name} url={company.logoUrl} />}
              onPress={() => setStep(company)}
            />
          ))
        )}
      </Sheet>
    </>
  );
}

function FieldChoice({ card, onCopy }: { card: ProfileCard; onCopy: (names: CopiedField[]) => void }): ReactElement {
  const filled = fields.filter(({ name }) => card[name]);
  const [ticked, setTicked] = useState<CopiedField[]>(filled.map(({ name }) => name));
  const values = draftOf(card);
  return (
    <>
      {filled.map(({ name, label }) => (
        <CheckboxRow
          key={name}
          title={label}
          lines={3}
          subtitle={name === "photoUrl" ? <Avatar name={card.displayName} url={card.photoUrl} /> : values[name]}
          value={ticked.includes(name)}
          onChange={(on) => setTicked(on ? [...ticked, name] : ticked.filter((other) => other !== name))}
        />
      ))}
      <Stack gap="md" style={styles.foot}>
        <Text variant="secondary" color="muted">
          The two cards stay separate, and neither company is told.
        </Text>
        <Button label="Copy" disabled={ticked.length === 0} onPress={() => onCopy(ticked)} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
