import { layOut, type Letter } from "../mail/layout";
import { linkHours } from "./links";

const mail = (to: string, letter: Letter) => ({ to, subject: letter.heading, ...layOut(letter) });

type Mail = ReturnType<typeof mail>;

export const verificationMail = (to: string, url: string): Mail =>
  mail(to, {
    heading: "Verify your address for Partners",
    paragraphs: [
      "Open this link where you are signed in to Partners. Invitations sent to this address will then appear in your account.",
    ],
    action: { label: "Verify address", url },
    footer: `The link works once, for ${linkHours.verify} hours. If you did not ask for it, ignore this message.`,
  });

export const resetMail = (to: string, url: string): Mail =>
  mail(to, {
    heading: "Choose a new password for Partners",
    paragraphs: ["Once you have chosen one, every device is signed out."],
    action: { label: "Choose a password", url },
    footer: `The link works once, for ${linkHours.reset} hours. If you did not ask for it, ignore this message: your password stays as it is.`,
  });

export const signInMovedMail = (to: string): Mail =>
  mail(to, {
    heading: "Your sign-in address for Partners changed",
    paragraphs: [
      "Your account now signs in with another of its verified addresses, and no longer with this one.",
      "If that was not you, write to whoever runs your Partners server at once.",
    ],
  });

export const passwordChangedMail = (to: string): Mail =>
  mail(to, {
    heading: "Your password for Partners changed",
    paragraphs: ['If that was not you, choose "Forgot your password?" on the sign-in screen at once.'],
  });
