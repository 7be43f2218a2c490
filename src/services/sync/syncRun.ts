import type { RecordStore } from "@/services/records/recordStore";
import type { SyncApi } from "./syncApi";

/** What the steps of one sync work with. */
export interface SyncRun {
  api: Pick<SyncApi, "pull" | "push">;
  records: RecordStore;
  /** Whether all that was written so far is safely stored. */
  flush(): Promise<boolean>;
  /** Lets the screen draw between slices of a long job. */
  letScreenDraw(): Promise<void>;
}
