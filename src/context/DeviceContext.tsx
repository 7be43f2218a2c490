import type { PropsWithChildren } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { openDeviceStorage } from "@/services/storage/phoneStorage";
import { openStoredState } from "@/services/storage/storedState";
import { requiredContext } from "./requiredContext";
import { useOpened } from "./useOpened";

const preferencesSchema = z.object({
  theme: z.enum(["light", "dark", "auto"]),
  sortMode: z.enum(["az", "added"])
});

type Preferences = z.output<typeof preferencesSchema>;

async function openDevice() {
  const storage = await openDeviceStorage();
  const preferences = openStoredState<Preferences>(storage, "settings", preferencesSchema, {
    theme: "auto",
    sortMode: "az"
  });
  return { storage, preferences };
}

const [DeviceContext, useDevice] =
  requiredContext<Awaited<ReturnType<typeof openDevice>>>("DeviceProvider");

export function DeviceProvider({ children }: PropsWithChildren) {
  const device = useOpened(openDevice);
  return device ? <DeviceContext value={device}>{children}</DeviceContext> : null;
}

export function useDeviceStorage() {
  return useDevice().storage;
}

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useDevice();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (next: Preferences[Name]) => preferences.setState({ [name]: next })] as const;
}
