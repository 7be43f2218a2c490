import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { themedStyles } from "@/components/ui/themedStyles";
import { SPACE } from "@/constants/tokens";
import { RESULT_WORDS } from "@/logic/sending/batchSummary";
import { addresseeOf, itemAt } from "@/logic/sending/sendItems";
import type { Directory } from "@/types/contact";
import type { ItemContent, SendBatch, SendItem } from "@/types/sendBatch";
import { Addressee } from "./Addressee";
import { useCardList } from "./useCardList";

const LOOKS = {
  sent: { icon: "check", tone: "accent" },
  pending: { icon: "clock-outline", tone: "accent" },
  cancelled: { icon: "close", tone: "warning" },
  excluded: { icon: "minus", tone: "warning" },
  failed: { icon: "alert-circle-outline", tone: "danger" }
} as const;

interface ResultListProps {
  batch: SendBatch;
  contents: readonly ItemContent[];
  directory: Directory;
  header: ReactElement;
}

export function ResultList({ batch, contents, directory, header }: ResultListProps) {
  const styles = useStyles();
  const list = useCardList();
  return (
    <FlatList
      {...list}
      tabIndex={0}
      data={contents}
      extraData={batch}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ index }) => {
        const item = itemAt(batch, contents, index);
        return item ? <ResultRow item={item} directory={directory} /> : null;
      }}
    />
  );
}

function ResultRow({ item, directory }: { item: SendItem; directory: Directory }) {
  const result = item.excluded ? "excluded" : item.status;
  return (
    <Column testID="result-row" gap="xs" style={useStyles().row}>
      <Addressee {...addresseeOf(directory, item)}>
        {item.edited && !item.excluded && <Pill small label="edited" />}
        <Pill
          small
          {...LOOKS[result]}
          selected={LOOKS[result].tone !== "accent"}
          label={RESULT_WORDS[result]}
        />
      </Addressee>
      {!item.excluded && <AppText size="secondary">{item.renderedText}</AppText>}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { marginBottom: SPACE.xs },
  row: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderColor: palette.hairline }
}));
