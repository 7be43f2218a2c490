import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { IconAction } from "@/components/ui/IconAction";
import { Column, Row } from "@/components/ui/Layout";
import { Pill } from "@/components/ui/Pill";
import { themedStyles } from "@/components/ui/themedStyles";
import { SPACE } from "@/constants/tokens";
import { explainResult, summaryOrder } from "@/logic/sending/batchSummary";
import { isListed, type DoNotTextList } from "@/logic/sending/doNotText";
import { addresseeOf } from "@/logic/sending/sendItems";
import type { Directory } from "@/types/contact";
import type { SendBatch, SendItem } from "@/types/sendBatch";
import { Addressee } from "./Addressee";
import { useCardList } from "./useCardList";

const LOOKS = {
  sent: { icon: "check" },
  pending: { icon: "clock-outline" },
  cancelled: { icon: "close", tone: "warning", selected: true },
  skipped: { icon: "debug-step-over", tone: "warning", selected: true },
  "left out": { icon: "minus", tone: "warning", selected: true },
  "with no number": { icon: "minus", tone: "warning", selected: true, label: "no number" },
  failed: { icon: "alert-circle-outline", tone: "danger", selected: true }
} as const;

interface RowProps {
  batch: SendBatch;
  items: readonly SendItem[];
  directory: Directory;
  doNotText: DoNotTextList;
  onMenu: (position: number) => void;
  /** Given where the device can't text. */
  onCopy?: (text: string) => void;
}

export function ResultList({ header, ...row }: RowProps & { header: ReactElement }) {
  const styles = useStyles();
  const list = useCardList();
  return (
    <FlatList
      {...list}
      tabIndex={0}
      data={row.items.length > 0 ? summaryOrder(row.batch) : []}
      keyExtractor={String}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => <ResultRow {...row} position={item} />}
    />
  );
}

function ResultRow(props: RowProps & { position: number }) {
  const { batch, items, directory, doNotText, position, onMenu, onCopy } = props;
  const styles = useStyles();
  const item = items[position];
  const result = batch.results[position];
  if (!item || !result) return null;
  const { name, number, contact } = addresseeOf(directory, item);
  const { word, reason } = explainResult(result, item);
  const listed = isListed(doNotText, item.phone, contact);
  const saysListed = result === "doNotText" || item.leftOut === "doNotText";

  return (
    <Column testID="result-row" gap="xs" style={styles.row}>
      <Addressee name={name} number={number}>
        <Row gap="xs">
          {item.edited && !reason && <Pill small label="edited" />}
          <Pill small label={word} {...LOOKS[word]} />
          {(contact || item.phone !== "") && (
            <IconAction
              icon="dots-horizontal"
              label={`More for ${name}`}
              onPress={() => onMenu(position)}
            />
          )}
        </Row>
      </Addressee>
      <AppText size="secondary" tone={reason ? "muted" : "text"}>
        {reason ?? item.renderedText}
      </AppText>
      {listed && !saysListed && (
        <Row>
          <Pill small selected tone="danger" icon="message-off-outline" label="Do not text" />
        </Row>
      )}
      {onCopy && result === "pending" && !listed && (
        <Row>
          <ActionButton
            kind="link"
            icon="content-copy"
            label="Copy"
            spokenLabel={`Copy text to ${name}`}
            onPress={() => onCopy(item.renderedText)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { marginBottom: SPACE.xs },
  row: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderColor: palette.hairline }
}));
