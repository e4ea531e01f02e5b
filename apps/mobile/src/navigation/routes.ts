import type { NavigatorScreenParams } from "@react-navigation/native";
import { type AccountParams, accountRoutes } from "../features/account/routes";
import { type CallParams, callRoutes } from "../features/call/routes";
import { type CardParams, cardRoutes } from "../features/cards/routes";
import { type ChatParams, chatRoutes } from "../features/chats/routes";
import { type InvitationParams, invitationRoutes } from "../features/invitations/routes";
import { type MeetingParams, meetingRoutes } from "../features/meetings/routes";
import { type MemberParams, memberRoutes } from "../features/members/routes";
import { type PostParams, postRoutes } from "../features/posts/routes";
import { type SettingsParams, settingsRoutes } from "../features/settings/routes";
import type { Routes, WorkspaceTab } from "./route";

export type FeatureParams = InvitationParams &
  CardParams &
  MemberParams &
  AccountParams &
  ChatParams &
  PostParams &
  MeetingParams &
  CallParams &
  SettingsParams;

export const featureRoutes: Routes<FeatureParams> = {
  ...invitationRoutes,
  ...cardRoutes,
  ...memberRoutes,
  ...accountRoutes,
  ...chatRoutes,
  ...postRoutes,
  ...meetingRoutes,
  ...callRoutes,
  ...settingsRoutes,
};

export type HomeParams = { Companies: undefined; Agenda: undefined; Settings: undefined };

export type RootParams = FeatureParams & {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeParams> | undefined;
  Workspace: { companyId: string; tab?: WorkspaceTab };
};

/** A screen with its parameters. */
export type Target = { [Name in keyof RootParams]: { name: Name; params: RootParams[Name] } }[keyof RootParams];
