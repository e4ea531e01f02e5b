import { lazy, type Routes } from "../../navigation/route";

export type PostParams = {
  Topic: { companyId: string; topicId: string };
  ComposeTopic: { companyId: string; topicId?: string };
};

export const postRoutes: Routes<PostParams> = {
  Topic: {
    path: "c/:companyId/posts/:topicId",
    access: "member",
    under: "posts",
    screen: lazy(async () => (await import("./TopicScreen")).TopicScreen),
  },
  ComposeTopic: {
    path: "c/:companyId/compose",
    access: "member",
    under: "posts",
    screen: lazy(async () => (await import("./ComposeTopicScreen")).ComposeTopicScreen),
  },
};
