import { registerRootComponent } from "expo";
import { createElement } from "react";
import * as z from "zod";
import { App } from "./src/app/App";
import { attachFeatures } from "./src/app/features";
import { refreshInBackground } from "./src/features/notifications/background";
import { defineBackgroundRefresh } from "./src/platform/background";
import { supportKeyboard } from "./src/platform/focus";
import { Accounts } from "./src/session/accounts";

// The page's content policy forbids compiling code, and zod's own test of that can get the wrong answer.
z.config({ jitless: true });

const accounts = new Accounts(attachFeatures);

// The system may start the app for this task alone, without any screen.
defineBackgroundRefresh(() => refreshInBackground(accounts));
supportKeyboard();
registerRootComponent(() => createElement(App, { accounts }));
