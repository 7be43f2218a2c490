import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { TabCapsule, type CapsuleTab } from "@/components/shell/TabCapsule";
import { UndoBar } from "@/components/tags/UndoBar";
import { useUndoOffer } from "@/context/UndoContext";
import { useHasWaitingBatch } from "@/hooks/sending/useHistory";
import { useKeyboardShown } from "@/hooks/shell/useKeyboardShown";

const TABS: readonly CapsuleTab[] = [
  { name: "contacts", label: "Contacts", icon: "account-multiple-outline" },
  { name: "tags", label: "Tags", icon: "tag-outline" },
  { name: "templates", label: "Templates", icon: "text-box-outline" },
  { name: "send", label: "Send", icon: "send-outline" },
  { name: "settings", label: "Settings", icon: "cog-outline" }
];

// Where the Undo bar shows. On any other tab it would seem to undo that tab's last action.
const TABS_WITH_UNDO = { tags: ["contacts", "tags"], templates: ["templates"] };

export default function FiveTabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BelowTabs {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function BelowTabs({ state, navigation }: BottomTabBarProps) {
  const undoOffer = useUndoOffer();
  const hasWaitingBatch = useHasWaitingBatch();
  const keyboardShown = useKeyboardShown();
  const activeName = state.routes[state.index]?.name ?? "";
  const tabs = TABS.map((tab) =>
    tab.name === "send" && hasWaitingBatch ? { ...tab, waiting: "texts waiting" } : tab
  );

  // Each tab reopens with its own params, which hold the filter on Contacts.
  const open = (name: string) =>
    navigation.navigate(name, state.routes.find((route) => route.name === name)?.params);

  return (
    <>
      {undoOffer && TABS_WITH_UNDO[undoOffer.subject].includes(activeName) && (
        <UndoBar {...undoOffer} />
      )}
      {!keyboardShown && <TabCapsule tabs={tabs} activeName={activeName} onSelect={open} />}
    </>
  );
}
