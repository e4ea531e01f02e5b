import type { Company } from "@partners/contracts/companies";
import type { ReactElement } from "react";
import { Capsule, Row } from "../../ui";

export const TeamLabels = ({ teams }: Pick<Company, "teams">): ReactElement => (
  <Row wrap>
    {teams.map(({ id, name }) => (
      <Capsule key={id} icon="users" label={name} />
    ))}
  </Row>
);
