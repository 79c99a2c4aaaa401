import type { DeviceToken } from "@/domain/inbox/types";

declare module "@/server/src/platform/tables" {
  interface Tables {
    device_tokens: {
      id: string;
      sign_in_id: string;
      user_id: string;
      platform: DeviceToken["platform"];
      token_hash: Buffer;
      sealed: Buffer;
      updated_at: Date;
    };
  }
}
