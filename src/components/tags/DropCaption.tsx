import { Glyph } from "@/components/ui/Glyph";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

interface DropCaptionProps {
  /** Where the tag would land. Undefined while it would stay put. */
  destination: string | undefined;
  refusal: string | undefined;
}

/** Says what letting go will do. It sits above the list, where no finger covers it. */
export function DropCaption({ destination, refusal }: DropCaptionProps) {
  const styles = useStyles();
  const tone = refusal ? "danger" : destination ? "accent" : "muted";
  const advice = "Drop it on a tag to go inside, or between two tags.";

  return (
    <Row testID="drop-caption" style={[styles.caption, Boolean(refusal) && styles.refused]}>
      <Glyph name={refusal ? "cancel" : "subdirectory-arrow-right"} tone={tone} />
      <LiveText size="pill" strong={tone !== "muted"} tone={tone} style={layout.fill}>
        {refusal ?? (destination ? `Put it ${destination}` : advice)}
      </LiveText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  caption: {
    position: "absolute",
    bottom: "100%",
    start: SPACE.md,
    end: SPACE.md,
    minHeight: SPACE.xxl,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.md - 2,
    paddingVertical: 4,
    borderRadius: CORNER.md,
    backgroundColor: palette.tint
  },
  refused: { backgroundColor: palette.field }
}));
