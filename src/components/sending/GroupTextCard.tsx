import { StyleSheet } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { OutlinedCard } from "@/components/ui/Layout";
import { groupTextOf } from "@/logic/sending/draft";
import type { Wording } from "@/types/draft";
import { Addressee } from "./Addressee";
import { EditableText } from "./EditableText";

interface GroupTextCardProps {
  wording: Wording;
  isAndroid: boolean;
  onEdit: (text?: string) => void;
  onCopy?: (text: string) => void;
}

export function GroupTextCard({ wording, isAndroid, onEdit, onCopy }: GroupTextCardProps) {
  const edited = wording.groupText !== null;
  return (
    <>
      {isAndroid && (
        <Callout message="Some Android phones keep only the first number. Check the recipients in your messaging app before you send." />
      )}
      <OutlinedCard style={styles.card}>
        <Addressee name="To the whole group" />
        <EditableText
          {...{ edited, onEdit, onCopy }}
          addressee="the group"
          text={groupTextOf(wording)}
        />
      </OutlinedCard>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
