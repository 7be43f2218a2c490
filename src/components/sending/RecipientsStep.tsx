import { TagFilterBar } from "@/components/filter/TagFilterBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { Column, Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { countPeople } from "@/logic/counting";
import { listNames } from "@/logic/sending/previewNotes";
import type { Audience } from "@/logic/sending/audience";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { Draft } from "@/types/draft";
import type { TagFilter } from "@/types/tagFilter";

const SOURCES = [
  { value: "filter", label: "By tag" },
  { value: "picked", label: "By name" }
] as const;

interface RecipientsStepProps {
  source: Draft["source"];
  filter: TagFilter;
  audience: Audience & { index: TagIndex };
  tagsAreLoading: boolean;
  error?: string;
  onSource: (source: Draft["source"]) => void;
  onFilter: (filter: TagFilter) => void;
  onChoosePeople: () => void;
}

export function RecipientsStep(props: RecipientsStepProps) {
  const { source, filter, tagsAreLoading, error } = props;
  const { index, people, lost, isWholeBook } = props.audience;
  const isForNobody = people.length === 0;

  return (
    <Column>
      <Heading>Who is this for?</Heading>
      <BoxSwitch label="Recipients" options={SOURCES} value={source} onChange={props.onSource} />
      {source === "filter" && (
        <TagFilterBar
          index={index}
          filter={filter}
          matchCount={people.length}
          isLoading={tagsAreLoading}
          onChange={props.onFilter}
        />
      )}
      {source === "filter" && index.tree.order.length === 0 && (
        <AppText size="secondary" tone="muted">
          {tagsAreLoading
            ? "Your account's tags haven't loaded yet."
            : "Once you have tags, you can text everyone in one of them."}
        </AppText>
      )}
      {isWholeBook && (
        <Callout
          urgent
          tone="warning"
          message="That would be all of your contacts. Choose a tag to text, or choose people."
        />
      )}
      {lost > 0 && (
        <Callout
          tone="warning"
          message={`${countPeople(lost)} you picked can't be found in your contacts now, and won't be texted.`}
        />
      )}
      <Row wrap>
        <Words>
          <LiveText
            testID="recipient-count"
            strong={!isForNobody}
            size="secondary"
            tone={error ? "danger" : isForNobody ? "muted" : "text"}
          >
            {error ?? (isForNobody ? "Nobody yet" : countPeople(people.length))}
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
