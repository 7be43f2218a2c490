const sameName = (a, b) => a.toLowerCase() === b.toLowerCase();

/** The tag rules done the obvious way, on nested objects. Each change answers whether it is allowed. */
export function naiveTags() {
  let top = { id: null, children: [], people: [] };

  const everyIn = (node) => [node, ...node.children.flatMap(everyIn)];
  const find = (id) => everyIn(top).find((node) => node.id === id);
  const parentOf = (node) => everyIn(top).find((other) => other.children.includes(node));
  const namesake = (parent, name, except?) =>
    parent.children.find((child) => child !== except && sameName(child.name, name));

  function detach(node) {
    const siblings = parentOf(node).children;
    const position = siblings.indexOf(node);
    siblings.splice(position, 1);
    return position;
  }

  function pour(from, into) {
    into.people = [...new Set([...into.people, ...from.people])];
    for (const child of from.children) {
      const twin = namesake(into, child.name);
      if (twin) pour(child, twin);
      else into.children.push(child);
    }
  }

  return {
    tags: () => everyIn(top).slice(1),
    roots: () => top.children,
    peopleIn: (id) => new Set(everyIn(find(id)).flatMap((node) => node.people)),
    save: () => structuredClone(top),
    restore: (saved) => void (top = saved),

    create(id, name, parentId) {
      if (namesake(find(parentId), name)) return false;
      find(parentId).children.push({ id, name, children: [], people: [] });
      return true;
    },
    edit(id, name) {
      if (namesake(parentOf(find(id)), name, find(id))) return false;
      find(id).name = name;
      return true;
    },
    move(id, parentId, position) {
      const [node, parent] = [find(id), find(parentId)];
      if (everyIn(node).includes(parent) || namesake(parent, node.name, node)) return false;
      detach(node);
      parent.children.splice(position, 0, node);
      return true;
    },
    merge(id, targetId) {
      const [source, target] = [find(id), find(targetId)];
      if (everyIn(source).includes(target)) return false;
      detach(source);
      pour(source, target);
      return true;
    },
    remove(id, children) {
      const node = find(id);
      const parent = parentOf(node);
      const position = detach(node);
      if (children === "delete") return true;
      for (const child of node.children.filter(({ name }) => namesake(parent, name))) {
        let number = 2;
        const numbered = () => `${child.name} (${number})`;
        while (namesake(parent, numbered()) || namesake(node, numbered())) number++;
        child.name = numbered();
      }
      parent.children.splice(position, 0, ...node.children);
      return true;
    },
    tag(people, add, remove) {
      for (const node of remove.map(find)) {
        node.people = node.people.filter((person) => !people.includes(person));
      }
      for (const node of add.map(find)) node.people = [...new Set([...node.people, ...people])];
      return true;
    }
  };
}
