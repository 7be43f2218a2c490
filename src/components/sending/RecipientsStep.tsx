import { TagFilterBar } from "@/components/filter/TagFilterBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Heading } from "@/components/ui/Heading";
import { Column, Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { countPeople } from "@/logic/counting";
import { listNames } from "@/logic/sending/nameList";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";
import type { Draft } from "@/types/draft";
import type { TagFilter } from "@/types/tagFilter";

const SOURCES = [
  { value: "filter", label: "By tag" },
  { value: "picked", label: "By name" }
] as const;

interface RecipientsStepProps {
  source: Draft["source"];
  filter: TagFilter;
  index: TagIndex;
  people: readonly Contact[];
  error?: string;
  onSource: (source: Draft["source"]) => void;
  onFilter: (filter: TagFilter) => void;
  onChoosePeople: () => void;
}

export function RecipientsStep(props: RecipientsStepProps) {
  const { source, filter, index, people, error } = props;
  const byTag = source !== "picked";
  const counted = `${source === "everyone" ? "Everyone, " : ""}${countPeople(people.length)}`;
  const isForNobody = people.length === 0;

  return (
    <Column>
      <Heading>Who is this for?</Heading>
      <BoxSwitch
        label="Recipients"
        options={SOURCES}
        value={byTag ? "filter" : "picked"}
        onChange={(next) => byTag !== (next === "filter") && props.onSource(next)}
      />
      {byTag && (
        <TagFilterBar
          index={index}
          filter={filter}
          matchCount={people.length}
          onChange={props.onFilter}
        />
      )}
      {source === "filter" && index.tree.order.length === 0 && (
        <AppText size="secondary" tone="muted">
          Once you have tags, you can text everyone in one at a stroke.
        </AppText>
      )}
      <Row wrap>
        <Words>
          <LiveText
            testID="recipient-count"
            strong={!isForNobody}
            size="secondary"
            tone={error ? "danger" : isForNobody ? "muted" : "text"}
          >
            {error ?? (isForNobody ? "Nobody yet" : counted)}
          </LiveText>
          {!isForNobody && (
            <AppText size="secondary" tone="muted" numberOfLines={4}>
              {listNames(people, 3)}
            </AppText>
          )}
        </Words>
        <ActionButton kind="link" label="Choose people" onPress={props.onChoosePeople} />
      </Row>
    </Column>
  );
}
