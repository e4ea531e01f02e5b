import type { ReactElement } from "react";
import { attachAccount } from "../features/account/attach";
import { attachFiles } from "../features/attachments/attach";
import { attachCall } from "../features/call/attach";
import { CallOverlay } from "../features/call/CallOverlay";
import { attachCards } from "../features/cards/attach";
import { attachChats } from "../features/chats/attach";
import { RemovalNotice } from "../features/companies/RemovalNotice";
import { attachDrafts } from "../features/composer/drafts";
import { attachInvitations } from "../features/invitations/attach";
import { attachMeetings } from "../features/meetings/attach";
import { attachNotifications } from "../features/notifications/attach";
import { NotificationTaps } from "../features/notifications/NotificationTaps";
import { attachPosts } from "../features/posts/attach";
import { followCompanies } from "../session/companies";
import { connect } from "../session/connection";
import type { Session } from "../session/session";

/** Each runs once a session, after the cache is restored and before the socket connects. */
const attachments = [
  followCompanies,
  attachAccount,
  attachCall,
  attachCards,
  attachFiles,
  attachDrafts,
  attachChats,
  attachInvitations,
  attachMeetings,
  attachNotifications,
  attachPosts,
];

export function attachFeatures(session: Session): void {
  for (const attach of attachments) attach(session);
  connect(session);
}

/** What lies above navigation, and so outlives every screen. */
export function Overlays(): ReactElement {
  return (
    <>
      <CallOverlay />
      <NotificationTaps />
      <RemovalNotice />
    </>
  );
}
