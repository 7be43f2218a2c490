import { describe, expect, test } from "vitest";
import { RECORD_SCHEMAS } from "@protocol/records";
import { landingOf } from "@/logic/tags/tagDrop";
import { aLink, aTag, idOf, someTags } from "../../support/builders";
import { openTagAccount } from "./tagAccount";
import { ana, bob, open, peopleIn } from "./threePeople";

describe("moving", () => {
  test("a tag can't go inside its own subtree, and the refusal names both tags", async () => {
    const account = await open(["A", "A>B", "A>B>C"]);
    const before = account.snapshot();
    const message = "“A” can't go inside “C”, which is inside it.";

    expect(account.move(idOf("A"), idOf("A>B>C"))).toEqual({ ok: false, message });
    expect(account.edit(idOf("A"), "A", idOf("A>B>C"))).toEqual({ ok: false, message });
    expect(account.move(idOf("A"), idOf("A")).message).toBe("“A” can't go inside itself.");
    expect(account.snapshot()).toEqual(before);
  });

  test("clearing a parent takes the subtree and its people to the top level", async () => {
    const account = await open(
      ["Clients", "Clients>Hot", "Clients>Hot>Today"],
      [
        ["Clients>Hot", ana],
        ["Clients>Hot>Today", bob]
      ]
    );
    account.move(idOf("Clients>Hot"), null);

    expect(account.outline()).toBe("Clients, Hot(Today)");
    expect(peopleIn(account, "Clients>Hot")).toEqual(["Ana", "Bob"]);
    expect(peopleIn(account, "Clients")).toEqual([]);
  });

  test("a move rewrites only the moved tag", async () => {
    const account = await open(["A", "B", "C", "C>D"]);
    expect(account.move(idOf("C"), null, 1).edits.tags.map((tag) => tag.name)).toEqual(["C"]);
    expect(account.outline()).toBe("A, C(D), B");
  });

  test("a move next to a namesake, or into a deleted tag, is refused", async () => {
    const account = await open(["Clients", "Clients>Hot", "hot"]);
    expect(account.move(idOf("hot"), idOf("Clients")).message).toBe(
      "There is already a tag named “Hot” inside “Clients”."
    );
    expect(account.move(idOf("hot"), idOf("Gone")).message).toMatch(/has been deleted/);
  });
});

describe("naming", () => {
  test("renaming keeps children and people, and may change only the case", async () => {
    const account = await open(["Clients", "Clients>Hot", "vip"], [["Clients>Hot", ana]]);
    account.edit(idOf("Clients"), "Buyers");
    account.edit(idOf("vip"), "VIP");

    expect(account.outline()).toBe("Buyers(Hot), VIP");
    expect(peopleIn(account, "Clients")).toEqual(["Ana"]);
  });

  test.each([" café ", "CAFE\u0301"])("%j is the same name as Café", async (name) => {
    const account = await open(["Café", "Other"]);
    const message = "There is already a tag named “Café” at the top level.";

    expect(account.create(idOf("new"), name)).toEqual({ ok: false, message });
    expect(account.edit(idOf("Other"), name)).toEqual({ ok: false, message });
    expect(account.create(idOf("new"), name, idOf("Other")).ok).toBe(true);
  });

  test("a name has 1 to 40 characters, however many bytes they take", async () => {
    const account = await open([]);
    expect(account.create(idOf("1"), "🎉".repeat(40)).ok).toBe(true);
    expect(account.create(idOf("2"), "a".repeat(41)).message).toMatch(/at most 40/);
    expect(account.create(idOf("3"), "   ").message).toMatch(/can't be empty/);
  });
});

describe("invisible characters", () => {
  test("make neither a blank tag nor a twin, and joined emoji still work", async () => {
    const account = await open(["Buyers", "👨👩👧"]);
    expect(account.create(idOf("1"), "\u200b").message).toMatch(/can't be empty/);
    expect(account.edit(idOf("Buyers"), " \u2060\u200d").message).toMatch(/can't be empty/);
    expect(account.create(idOf("2"), "Buyers\u200b").message).toMatch(/already a tag/);
    expect(account.create(idOf("3"), "👨\u200d👩\u200d👧").ok).toBe(true);
    expect(account.tree().roots.at(-1).name).toBe("👨\u200d👩\u200d👧");
  });

  test("in names that are already stored still open, move and merge", async () => {
    const twin = aTag("Buyers\u200b", { createdAt: "2026-02-01T00:00:00.000Z" });
    const account = await openTagAccount({ tags: [aTag("Buyers"), twin, aTag("\u200b")] });
    expect(account.tree().clashes.map(({ id }) => id)).toEqual([twin.id]);

    const [moved] = account.move(idOf("\u200b"), idOf("Buyers")).edits.tags;
    expect(RECORD_SCHEMAS.tags.safeParse(moved).success).toBe(true);
    account.merge(twin.id, idOf("Buyers"));
    expect(account.outline()).toBe("Buyers(\u200b)");
  });
});

describe("a repaired tree", () => {
  const later = "2026-02-01T00:00:00.000Z";

  test("namesakes from two phones both stay, and can be reordered and merged", async () => {
    const account = await openTagAccount({
      tags: [aTag("VIP", { sortIndex: 1 }), aTag("vip", { sortIndex: 9, createdAt: later })],
      links: [aLink("VIP", ana), aLink("vip", bob)],
      contacts: [ana, bob]
    });
    account.move(idOf("vip"), null, 0);
    expect(account.outline()).toBe("vip (2), VIP");

    account.merge(idOf("vip"), idOf("VIP"));
    expect(account.outline()).toBe("VIP");
    expect(peopleIn(account, "VIP")).toEqual(["Ana", "Bob"]);
  });

  test.each([
    ["the first is deleted", (account) => account.remove(idOf("VIP"), "delete"), "vip (2), A"],
    ["the first is renamed", (account) => account.edit(idOf("VIP"), "Top"), "Top, vip (2), A"],
    ["the first is moved", (account) => account.move(idOf("VIP"), idOf("A")), "vip (2), A(VIP)"],
    ["it is moved", (account) => account.move(idOf("vip"), idOf("A")), "VIP, A(vip (2))"]
  ])("a numbered namesake keeps its name when %s", async (_, change, outline) => {
    const [first, second, other] = someTags("VIP", "vip", "A");
    const account = await openTagAccount({ tags: [first, { ...second, createdAt: later }, other] });
    const { undo } = change(account);
    expect(account.outline()).toBe(outline);

    expect(undo()).toEqual([]);
    expect(account.tree().clashes.map(({ name }) => name)).toEqual(["vip (2)"]);
  });

  test("a numbered namesake may be dropped or moved beside another tag of its stored name", async () => {
    const [first, second, ...others] = someTags("VIP", "vip", "A", "A>VIP");
    const account = await openTagAccount({
      tags: [first, { ...second, createdAt: later }, ...others]
    });
    const [dragged, over] = ["vip", "A"].map((path) => account.tree().nodes.get(idOf(path)));

    expect(landingOf(account.tree(), dragged, over, "inside").refusal).toBeUndefined();
    account.move(dragged.id, over.id);
    expect(account.outline()).toBe("VIP, A(VIP, vip (2))");
  });

  test("moving one tag of a cycle leaves the other where it was shown", async () => {
    const account = await openTagAccount({
      tags: [
        aTag("A", { parentId: idOf("B") }),
        aTag("B", { parentId: idOf("A"), createdAt: later })
      ]
    });
    expect(account.outline()).toBe("A(B)");

    const { undo } = account.move(idOf("B"), null);
    expect(account.outline()).toBe("A, B");
    expect(undo()).toEqual([]);
    expect(account.outline()).toBe("A(B)");
  });
});

describe("a huge tree", () => {
  const names = (count) => Array.from({ length: count }, (_, at) => `T${at}`);

  test("a chain 1,000 deep can be guarded, merged, deleted and restored", async () => {
    const chain = (prefix) =>
      names(1000).map((name, at) =>
        aTag(name, { id: idOf(prefix + at), parentId: at ? idOf(prefix + (at - 1)) : null })
      );
    const [twinRoot, ...twin] = chain("twin");
    const account = await openTagAccount({
      tags: [...chain("main"), { ...twinRoot, name: "Twin" }, ...twin],
      links: [aLink("twin999", ana)],
      contacts: [ana]
    });
    expect(account.move(idOf("main0"), idOf("main999")).ok).toBe(false);

    expect(account.merge(idOf("twin0"), idOf("main0")).joinedCount).toBe(999);
    expect(peopleIn(account, "main0")).toEqual(["Ana"]);

    const { undo } = account.remove(idOf("main0"), "delete");
    expect(account.tree().order).toEqual([]);
    undo();
    expect(account.tree().order.at(-1).depth).toBe(999);
    expect(peopleIn(account, "main999")).toEqual(["Ana"]);
  });

  test("2,000 siblings keep their order when they move up", async () => {
    const account = await open(["First", "P", ...names(2000).map((name) => `P>${name}`), "Last"]);
    account.remove(idOf("P"), "moveUp");
    expect(account.outline()).toBe(["First", ...names(2000), "Last"].join(", "));
  });
});
