import type { Company } from "@partners/contracts/companies";
import type { ReactElement } from "react";
import { Avatar, Badge, Capsule, Icon, ListRow, Row } from "../../ui";

/** A company as Companies and the switcher show it: who you are there, and whether it needs you. */
export function CompanyRow({ company, onPress }: { company: Company; onPress: () => void }): ReactElement {
  const { name, logoUrl, card, unread, muted, liveMeetings } = company;
  return (
    <ListRow
      compact
      title={name}
      subtitle={card.title ?? card.displayName}
      unread={unread > 0 && !muted}
      leading={<Avatar name={name} url={logoUrl} size={44} />}
      trailing={
        <Row>
          {liveMeetings > 0 ? <Capsule tone="success" icon="video" label="Live" /> : null}
          {muted ? <Icon name="bell-off" size={16} label="Muted" /> : null}
          <Badge count={unread} quiet={muted} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
