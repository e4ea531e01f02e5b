import { requireNativeModule } from "expo";

/** The app's own native module, in modules/call-support. */
interface CallSupport {
  /** Android. */
  startService: (microphone: boolean) => void;
  stopService: () => void;
  remindsOnTime: () => boolean;
  /** iOS. */
  isScreenCaptured: () => Promise<boolean>;
}

export const callSupport = (): CallSupport => requireNativeModule("CallSupport");
