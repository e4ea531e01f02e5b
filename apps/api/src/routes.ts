import { addressRoutes } from "./accounts/address-routes";
import { accountRoutes } from "./accounts/routes";
import { securityRoutes } from "./accounts/security-routes";
import { attachmentRoutes } from "./attachments/routes";
import { auditRoutes } from "./audit/routes";
import { cardRoutes } from "./cards/routes";
import { chatRoutes } from "./chats/routes";
import { companyRoutes } from "./companies/routes";
import { hostMemberRoutes } from "./hosts/member-routes";
import { operatorRoutes } from "./hosts/operator-routes";
import { hostRoutes } from "./hosts/routes";
import { hostInvitationRoutes } from "./invitations/host-routes";
import { landingRoutes } from "./invitations/landing-routes";
import { invitationRoutes } from "./invitations/routes";
import { roomRoutes } from "./meetings/room-routes";
import { meetingRoutes } from "./meetings/routes";
import { postRoutes } from "./posts/routes";
import { imageRoutes } from "./storage/images";
import { hostTeamRoutes } from "./teams/routes";
import { webhookRoutes } from "./webhooks/routes";
import { whiteboardRoutes } from "./whiteboard/routes";

export const routers = [
  accountRoutes,
  addressRoutes,
  securityRoutes,
  hostRoutes,
  invitationRoutes,
  companyRoutes,
  cardRoutes,
  imageRoutes,
  attachmentRoutes,
  postRoutes,
  chatRoutes,
  meetingRoutes,
  roomRoutes,
  whiteboardRoutes,
  operatorRoutes,
  hostTeamRoutes,
  hostMemberRoutes,
  hostInvitationRoutes,
  auditRoutes,
  webhookRoutes,
  landingRoutes,
  // One router a line.
] as const;

/** What Hono's typed client is made from. */
export type ApiRoutes = (typeof routers)[number];
