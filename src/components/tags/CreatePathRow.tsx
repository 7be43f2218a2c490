import { Callout } from "@/components/ui/Callout";
import { MenuRow } from "@/components/ui/MenuRow";
import { describeNewPath, type TagPath } from "@/logic/tags/tagPaths";
import type { TagTree } from "@/logic/tags/tagTree";

interface CreatePathRowProps {
  tree: TagTree;
  path: TagPath | undefined;
  onCreate: (path: TagPath) => void;
}

/** Says what creating a typed name or path would make, and where. Absent if it all exists. */
export function CreatePathRow({ tree, path, onCreate }: CreatePathRowProps) {
  if (!path || path.newNames.length === 0) return null;
  if (path.problem) return <Callout message={path.problem} />;
  const { what, alsoNew } = describeNewPath(tree, path);
  return (
    <MenuRow icon="plus" label={`Create ${what}`} detail={alsoNew} onPress={() => onCreate(path)} />
  );
}
