import { useRouter } from "expo-router";
import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Page } from "@/components/ui/Page";
import { usePreference } from "@/context/DeviceContext";
import { useLiveRecords } from "@/context/RecordsContext";
import { useSessionUser } from "@/context/SessionContext";
import { usePrivacyPolicy } from "@/hooks/account/usePrivacyPolicy";
import { countOf } from "@/logic/counting";
import { copyText } from "@/services/clipboard";
import { composeFeedback, FEEDBACK_ADDRESS } from "@/services/feedback";

const THEME_CHOICES = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "auto", label: "Auto" }
] as const;

export default function SettingsRoute() {
  const router = useRouter();
  const user = useSessionUser();
  const [theme, setTheme] = usePreference("theme");
  const feedback = useFeedback();
  const openPrivacyPolicy = usePrivacyPolicy();
  const listedCount = useLiveRecords("doNotText").length;

  return (
    <Page title="Settings">
      <Column>
        <Heading>Theme</Heading>
        <BoxSwitch label="Theme" options={THEME_CHOICES} value={theme} onChange={setTheme} />
      </Column>
      <Column gap="xs">
        <Heading>Sending</Heading>
        <MenuRow
          icon="message-off-outline"
          endIcon="chevron-right"
          label="Do not text"
          detail={countOf(listedCount, "number")}
          onPress={() => router.push("/settings/do-not-text")}
        />
      </Column>
      <Column gap="xs">
        <Heading>Your account</Heading>
        <MenuRow
          icon="account-circle-outline"
          endIcon="chevron-right"
          label="Account and sync"
          detail={user?.email}
          onPress={() => router.push("/settings/account")}
        />
      </Column>
      <Column gap="xs">
        <Heading>Help</Heading>
        <MenuRow
          icon="play-circle-outline"
          endIcon="chevron-right"
          label="How-to videos"
          onPress={() => router.push("/settings/videos")}
        />
        <MenuRow icon="email-outline" label="Send feedback" onPress={feedback.compose} />
        {feedback.mailIsMissing && (
          <Callout urgent message="No mail app is set up on this phone.">
            {feedback.address !== "" && (
              <ActionButton
                kind="link"
                label={`Copy ${feedback.address}`}
                onPress={feedback.copyAddress}
              />
            )}
          </Callout>
        )}
        <MenuRow
          icon="shield-lock-outline"
          endIcon="open-in-new"
          label="Privacy policy"
          onPress={openPrivacyPolicy}
        />
      </Column>
    </Page>
  );
}

function useFeedback() {
  const [mailIsMissing, setMailIsMissing] = useState(false);

  return {
    address: FEEDBACK_ADDRESS,
    mailIsMissing,
    compose: () => void composeFeedback().catch(() => setMailIsMissing(true)),
    copyAddress: () => void copyText(FEEDBACK_ADDRESS)
  };
}
