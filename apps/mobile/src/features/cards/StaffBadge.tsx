import type { ReactElement } from "react";
import { Capsule } from "../../ui";

export const StaffBadge = (): ReactElement => <Capsule tone="info" icon="badge-check" label="Staff" />;
